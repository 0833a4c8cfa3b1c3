from tests.support.api import describe_error
from tests.support.dealers import get_dealer, suspend_dealer
from tests.support.orders import build_order_body, submit_order


def request_action(user, dealer, action, reason="Agreed with finance"):
    return user.request("POST", f"/dealers/{dealer.dealer_id}/{action}", {"reason": reason})


def test_suspended_dealer_cannot_order(company, dealer, product):
    suspend_dealer(company.salesperson, dealer)

    response = dealer.request("POST", "/orders", build_order_body(product, 1))

    assert describe_error(response) == (409, "dealerSuspended")


def test_resumed_dealer_can_order(company, dealer, product):
    suspend_dealer(company.salesperson, dealer)
    request_action(company.salesperson, dealer, "resume")

    assert submit_order(dealer, product, 1)["status"] == "confirmed"


def test_suspension_needs_reason(company, dealer):
    assert request_action(company.salesperson, dealer, "suspend", "  ").status_code == 422


def test_second_suspension_is_refused(company, dealer):
    suspend_dealer(company.salesperson, dealer)

    response = request_action(company.salesperson, dealer, "suspend")

    assert describe_error(response) == (409, "wrongState")


def test_active_dealer_cannot_be_resumed(company, dealer):
    response = request_action(company.salesperson, dealer, "resume")

    assert describe_error(response) == (409, "wrongState")


def test_dealer_cannot_resume_itself(company, dealer):
    suspend_dealer(company.salesperson, dealer)

    assert request_action(dealer, dealer, "resume").status_code == 403


def test_dealer_sees_suspension_without_its_reason(company, dealer):
    suspend_dealer(company.salesperson, dealer)

    profile = get_dealer(dealer, dealer)

    assert (profile["isSuspended"], profile["suspensionReason"]) == (True, None)


def test_suspended_dealer_offers_resume_and_no_price_request(company, dealer):
    actions = set(suspend_dealer(company.salesperson, dealer)["allowedActions"])

    assert actions & {"suspend", "resume", "requestPrice"} == {"resume"}
