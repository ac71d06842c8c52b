from dropline.core.runtime import Job

JOBS: list[Job] = []
