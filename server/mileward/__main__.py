import gc

from mileward.cli import cli

# An import holds millions of records without reference cycles, which the collector would rescan.
gc.disable()
cli(prog_name="python -m mileward")
