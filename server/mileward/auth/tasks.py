from mileward.jobs import PeriodicJob

AUTH_JOBS: list[PeriodicJob] = []
