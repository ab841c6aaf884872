from mileward.jobs import PeriodicJob

EVENT_JOBS: list[PeriodicJob] = []
