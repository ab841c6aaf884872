from mileward.jobs import PeriodicJob

ROADSIDE_JOBS: list[PeriodicJob] = []
