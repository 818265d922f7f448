# Also the limit of a requirement's id, which appends a number to its adventure's.
MAX_ADVENTURE_ID_LENGTH = 80
MAX_REQUIREMENTS_PER_ADVENTURE = 30
MAX_FINISHED_REQUIREMENTS_PER_MEETING = 1000
