from mileward.cli import cli

cli(prog_name="python -m mileward")
