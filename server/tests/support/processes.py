"""Each function takes a record that holds a `processId`."""


def get_process(user, record):
    return user.get(f"/processes/{record['processId']}")


def request_decision(user, record, action, **body):
    """Return the response, whatever its status."""
    return user.request("POST", f"/processes/{record['processId']}/{action}", body)


def approve_process(reviewer, record, **body):
    return reviewer.post(f"/processes/{record['processId']}/approve", body)


def reject_process(reviewer, record, comment="Not this time"):
    return reviewer.post(f"/processes/{record['processId']}/reject", {"comment": comment})


def withdraw_process(initiator, record):
    return initiator.post(f"/processes/{record['processId']}/withdraw")


def transfer_process(reviewer, record, new_reviewer):
    body = {"reviewerId": new_reviewer.id, "comment": "Please decide"}
    return reviewer.post(f"/processes/{record['processId']}/transfer", body)


def list_process_ids(user, tab):
    return [process["id"] for process in user.list_items("/processes", tab=tab)]
