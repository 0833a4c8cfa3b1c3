from tests.support.api import describe_error, get_field_error_code, run_concurrently, set_clock
from tests.support.authorisations import (
    authorise_line,
    authorise_new_line,
    build_authorisation_body,
    create_line,
    list_offered_ids,
    request_renewal,
    revoke_authorisation,
)
from tests.support.orders import build_order_body, reload_order, submit_order
from tests.support.prices import advance_days, get_date_in


def request_batch(user, dealer, lines):
    body = build_authorisation_body(dealer, lines[0])
    del body["productLineId"]
    body["productLineIds"] = [line["id"] for line in lines]
    return user.request("POST", "/authorisations/batch", body)


def get_end_dates(dealer):
    items = dealer.list_items("/authorisations")
    return {item["productLineName"]: item["validTo"] for item in items}


def test_several_lines_are_authorised_at_once(company, dealer):
    lines = [create_line(company, "Sensors"), create_line(company, "Inverters")]

    response = request_batch(company.salesperson, dealer, lines)

    assert [item["productLineName"] for item in response.json()] == ["Sensors", "Inverters"]


def test_batch_with_an_authorised_line_authorises_none(company, dealer):
    lines = [create_line(company, "Sensors"), company.product_line]

    response = request_batch(company.salesperson, dealer, lines)

    assert get_field_error_code(response, "productLineIds") == "lineAlreadyAuthorised"
    assert "Sensors" not in get_end_dates(dealer)


def test_archived_line_cannot_be_authorised(company, dealer):
    line = create_line(company, "Sensors")
    company.admin.patch(f"/product-lines/{line['id']}", {"isArchived": True})

    assert describe_error(request_batch(company.salesperson, dealer, [line])) == (
        409,
        "lineArchived",
    )


def test_end_date_in_the_past_is_refused(company, dealer):
    body = build_authorisation_body(dealer, create_line(company, "Sensors"), day_count=-1)

    response = company.salesperson.request("POST", "/authorisations", body)

    assert get_field_error_code(response, "validTo") == "datePast"


def test_line_is_on_offer_through_its_last_day_in_the_business_zone(company, dealer):
    set_clock("2031-03-31T23:59+08:00")
    _, product = authorise_new_line(company, dealer, "Sensors", day_count=0)
    assert list_offered_ids(dealer) == [product["id"]]

    set_clock("2031-04-01T00:30+08:00")
    assert list_offered_ids(dealer) == []


def test_status_follows_the_days_left(company, dealer):
    for name, day_count in [("Ended", 0), ("Last notice day", 31), ("Later", 32)]:
        authorise_new_line(company, dealer, name, day_count)
    advance_days(1)

    statuses = [item["status"] for item in dealer.list_items("/authorisations")]

    assert statuses == ["expired", "expiring", "valid", "valid"]


def test_authorising_an_expired_line_renews_it(company, dealer):
    line = create_line(company, "Sensors")
    expired = authorise_line(company, dealer, line, day_count=0)
    advance_days(1)

    renewed = authorise_line(company, dealer, line)

    assert (renewed["id"], renewed["status"]) == (expired["id"], "valid")


def test_renewal_puts_an_expired_line_back_on_offer(company, dealer):
    authorisation, product = authorise_new_line(company, dealer, "Sensors", day_count=0)
    advance_days(5)

    request_renewal(company.salesperson, [authorisation], get_date_in(365))

    assert list_offered_ids(dealer) == [product["id"]]


def test_lines_of_several_dealers_are_renewed_together(company, dealer):
    line = create_line(company, "Sensors")
    dealers = [dealer, company.create_dealer()]
    authorisations = [authorise_line(company, item, line, day_count=10) for item in dealers]

    response = request_renewal(company.salesperson, authorisations, get_date_in(400))

    assert [item["validTo"] for item in response.json()] == [get_date_in(400)] * 2


def test_renewal_that_would_shorten_one_line_renews_none(company, dealer):
    short, _ = authorise_new_line(company, dealer, "Sensors", day_count=10)
    long, _ = authorise_new_line(company, dealer, "Inverters", day_count=500)

    response = request_renewal(company.salesperson, [short, long], get_date_in(400))

    assert get_field_error_code(response, "validTo") == "renewalNotLater"
    assert get_end_dates(dealer)["Sensors"] == get_date_in(10)


def test_concurrent_renewals_in_opposite_order_apply_once(company, dealer):
    line = create_line(company, "Sensors")
    items = [authorise_line(company, item, line, 10) for item in (dealer, company.create_dealer())]

    responses = run_concurrently(
        lambda: request_renewal(company.salesperson, items, get_date_in(400)),
        lambda: request_renewal(company.admin, items[::-1], get_date_in(400)),
    )

    assert sorted(response.status_code for response in responses) == [200, 422]


def test_revoked_line_cannot_be_ordered(company, dealer):
    authorisation, product = authorise_new_line(company, dealer, "Sensors")
    revoke_authorisation(company.salesperson, authorisation)

    response = dealer.request("POST", "/orders", build_order_body(product, 1))

    assert describe_error(response) == (422, "productNotOnOffer")


def test_revocation_leaves_confirmed_orders(company, dealer):
    authorisation, product = authorise_new_line(company, dealer, "Sensors")
    order = submit_order(dealer, product, 5)

    revoke_authorisation(company.salesperson, authorisation)

    assert reload_order(dealer, order)["status"] == "confirmed"


def test_revoked_line_cannot_be_renewed(company, dealer):
    authorisation, _ = authorise_new_line(company, dealer, "Sensors")
    revoke_authorisation(company.salesperson, authorisation)

    response = request_renewal(company.salesperson, [authorisation], get_date_in(400))

    assert describe_error(response) == (409, "wrongState")


def test_revoked_line_can_be_authorised_again(company, dealer):
    line = create_line(company, "Sensors")
    revoke_authorisation(company.salesperson, authorise_line(company, dealer, line))

    assert authorise_line(company, dealer, line)["status"] == "valid"


def test_each_action_on_a_line_is_a_dealer_event(api, company, dealer):
    authorisation, _ = authorise_new_line(company, dealer, "Sensors")
    request_renewal(company.salesperson, [authorisation], get_date_in(400))
    revoke_authorisation(company.salesperson, authorisation, "Territory reassigned")

    events = api.execute_sql(
        "SELECT kind, comment FROM dealer_event WHERE subject = 'Sensors' ORDER BY id"
    )

    assert events == [
        ("lineAuthorised", ""),
        ("lineRenewed", ""),
        ("lineRevoked", "Territory reassigned"),
    ]


def test_other_salesperson_cannot_renew(company, dealer):
    authorisation, _ = authorise_new_line(company, dealer, "Sensors")

    response = request_renewal(company.create_user("salesperson"), [authorisation], "2150-01-01")

    assert response.status_code == 404


def test_dealer_cannot_renew_its_own_line(company, dealer):
    authorisation, _ = authorise_new_line(company, dealer, "Sensors")

    assert request_renewal(dealer, [authorisation], "2150-01-01").status_code == 403


def test_dealer_lists_only_its_own_authorisations(company, dealer):
    authorise_new_line(company, company.create_dealer(), "Sensors")

    assert list(get_end_dates(dealer)) == ["Drives"]
