from dealerlane.applications.router import APPLICATION_LIMIT
from tests.support.api import describe_error, get_field_error_code, run_concurrently
from tests.support.organisation import build_application_body, submit_application
from tests.support.processes import get_process, list_process_ids, reject_process


def request_application(company, **fields):
    return company.api.request("POST", "/applications", build_application_body(**fields))


def request_update(company, application, **fields):
    return company.salesperson.request("PATCH", f"/applications/{application['id']}", fields)


def request_rejection(company, application, reason):
    path = f"/applications/{application['id']}/reject"
    return company.salesperson.request("POST", path, {"reason": reason})


def test_application_waits_for_every_reviewer(company):
    application = submit_application(company)

    assert list_process_ids(company.salesperson, "pending") == [application["processId"]]
    assert list_process_ids(company.manager, "pending") == [application["processId"]]


def test_answer_is_the_same_for_a_new_a_pending_and_a_registered_mobile(company):
    new_response = request_application(company, mobile="13900139000")
    pending_response = request_application(company, mobile="13900139000")
    company.create_user("salesperson", account="13900139000")
    registered_response = request_application(company, mobile="13900139000")

    responses = (new_response, pending_response, registered_response)
    assert len({(response.status_code, response.text) for response in responses}) == 1


def test_repeat_leaves_the_pending_application_unchanged(company):
    request_application(company, name="First")
    request_application(company, name="Second")

    assert [row["name"] for row in company.admin.list_items("/applications")] == ["First"]


def test_simultaneous_applications_start_one_process(company):
    run_concurrently(lambda: request_application(company), lambda: request_application(company))

    assert len(list_process_ids(company.admin, "pending")) == 1


def test_rejected_applicant_can_apply_again(company):
    request_rejection(company, submit_application(company), "Unknown company")

    assert submit_application(company)["state"] == "pending"


def test_admin_side_cannot_be_requested(company):
    assert request_application(company, side="admin").status_code == 422


def test_malformed_mobile_is_refused_beside_its_field(company):
    response = request_application(company, mobile="138-0013")

    assert get_field_error_code(response, "mobile") == "invalidMobile"


def test_applications_from_one_address_are_rate_limited(company):
    for _ in range(APPLICATION_LIMIT.max_attempt_count):
        request_application(company)

    assert describe_error(request_application(company)) == (429, "rateLimited")


def test_dealer_user_cannot_list_applications(dealer):
    assert dealer.request("GET", "/applications").status_code == 403


def test_edit_updates_the_process(company):
    application = submit_application(company)

    request_update(company, application, name="Han Mei", side="sales")

    process = get_process(company.salesperson, application)
    assert (process["subject"], process["summary"]["side"]) == ("Han Mei", "sales")


def test_edit_cannot_take_the_mobile_of_another_pending_application(company):
    submit_application(company, mobile="13900139001")
    application = submit_application(company, mobile="13900139002")

    response = request_update(company, application, mobile="13900139001")

    assert get_field_error_code(response, "mobile") == "applicationPending"


def test_decided_application_cannot_be_edited(company):
    application = submit_application(company)
    request_rejection(company, application, "Unknown company")

    response = request_update(company, application, name="Han Mei")

    assert describe_error(response) == (409, "alreadyDecided")


def test_rejection_needs_a_reason(company):
    response = request_rejection(company, submit_application(company), "  ")

    assert get_field_error_code(response, "reason") == "tooShort"


def test_rejection_from_the_process_centre_decides_the_application(company):
    application = submit_application(company)

    reject_process(company.manager, application, "Unknown company")

    detail = company.admin.get(f"/applications/{application['id']}")
    assert (detail["state"], detail["reason"]) == ("rejected", "Unknown company")
    assert detail["handledBy"] == company.manager.id
