from denlight.sync.changes import Change, Operation

# Consecutive changes that are written together, each with its index in the batch.
Run = list[tuple[int, Change]]

DRAFT_PUBLISH_KINDS = [(Operation.CREATE, "event"), (Operation.UPDATE, "meeting")]


def split_into_runs(changes: list[Change]) -> list[Run]:
    """Groups changes by operation and record type. Publishing a draft is a run of its own."""
    entries = list(enumerate(changes))
    runs: list[Run] = []
    while entries:
        if is_draft_publish(entries[:2]):
            runs.append([entries.pop(0), entries.pop(0)])
        elif runs and _continues_run(runs[-1], entries[0][1]):
            runs[-1].append(entries.pop(0))
        else:
            runs.append([entries.pop(0)])
    return runs


def is_draft_publish(run: Run) -> bool:
    """True for the create of an event, and the update that publishes a meeting as its plan."""
    if len(run) != len(DRAFT_PUBLISH_KINDS):
        return False
    (_, create), (_, update) = run
    return (
        [_get_kind(create), _get_kind(update)] == DRAFT_PUBLISH_KINDS
        and update.values.get("eventId") == str(create.record_id)
        and "publishedAt" in update.values
    )


def _continues_run(run: Run, change: Change) -> bool:
    # A den's update is validated against the stored merges, so the previous one must be saved.
    if _get_kind(change) == (Operation.UPDATE, "den"):
        return False
    return not is_draft_publish(run) and _get_kind(run[0][1]) == _get_kind(change)


def _get_kind(change: Change) -> tuple[str, str]:
    return change.operation, change.record_type
