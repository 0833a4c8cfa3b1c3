from tests.support.dealers import add_note, list_activity, request_terms, suspend_dealer
from tests.support.orders import submit_order
from tests.support.processes import approve_process


def list_kinds(user, dealer, **params):
    return [entry["kind"] for entry in list_activity(user, dealer, **params)]


def request_deletion(user, dealer, note):
    return user.request("DELETE", f"/dealers/{dealer.dealer_id}/notes/{note['id']}")


def test_timeline_merges_sources_newest_first_with_actors(company, product):
    dealer = company.create_dealer(openingBalance="100")
    submit_order(dealer, product, 1)
    approve_process(company.manager, request_terms(company.salesperson, dealer))
    add_note(company.salesperson, dealer)

    entries = list_activity(company.salesperson, dealer)

    assert [(entry["source"], entry["kind"], entry["userId"]) for entry in entries] == [
        ("dealer", "note", company.salesperson.id),
        ("process", "approve", company.manager.id),
        ("process", "submit", company.salesperson.id),
        ("order", "submitted", dealer.id),
        ("dealer", "lineAuthorised", company.admin.id),
        ("ledger", "openingBalance", company.admin.id),
        ("dealer", "created", company.admin.id),
    ]


def test_pages_join_without_gap_or_repeat(company, dealer, product):
    for _ in range(3):
        submit_order(dealer, product, 1)
        add_note(company.salesperson, dealer)
    path = f"/dealers/{dealer.dealer_id}/activity"

    pages = [company.salesperson.get(path, limit=2)]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(company.salesperson.get(path, limit=2, cursor=cursor))

    paged_entries = [entry for page in pages for entry in page["items"]]
    assert paged_entries == company.salesperson.list_items(path)


def test_category_narrows_timeline(company, dealer):
    add_note(company.salesperson, dealer)

    assert list_kinds(company.salesperson, dealer, category="notes") == ["note"]


def test_search_finds_note_text(company, dealer):
    add_note(company.salesperson, dealer, "春节前付款")
    add_note(company.salesperson, dealer)

    assert list_kinds(company.salesperson, dealer, search="付款") == ["note"]


def test_timeline_leaves_out_other_dealers(company, dealer, product):
    submit_order(company.create_dealer(), product, 1)

    assert list_kinds(company.salesperson, dealer, category="orders") == []


def test_approved_over_limit_order_is_listed_once_among_orders(company, dealer, product):
    approve_process(company.salesperson, submit_order(dealer, product, 500))

    assert list_kinds(company.salesperson, dealer, category="orders") == ["confirmed"]


def test_cancelled_draft_is_not_activity(company, dealer, product):
    draft = submit_order(dealer, product, 1, isDraft=True)
    dealer.post(f"/orders/{draft['id']}/cancel", {})

    assert list_kinds(company.salesperson, dealer, category="orders") == []


def test_timeline_leaves_out_what_user_cannot_read(company, product):
    dealer = company.create_dealer(openingBalance="100")
    submit_order(dealer, product, 1)
    submit_order(dealer, product, 500)
    reader = company.create_user("finance", ["dealer.read"])

    assert list_kinds(reader, dealer) == ["lineAuthorised", "created"]


def test_dealer_user_cannot_read_timeline(dealer):
    assert dealer.request("GET", f"/dealers/{dealer.dealer_id}/activity").status_code == 403


def test_author_deletes_note(company, dealer):
    request_deletion(company.salesperson, dealer, add_note(company.salesperson, dealer))

    assert list_kinds(company.salesperson, dealer, category="notes") == []


def test_only_author_deletes_note(company, dealer):
    note = add_note(company.admin, dealer)

    assert request_deletion(company.salesperson, dealer, note).status_code == 403


def test_suspension_entry_cannot_be_deleted_as_note(company, dealer):
    suspend_dealer(company.salesperson, dealer)
    suspension = list_activity(company.salesperson, dealer)[0]

    assert request_deletion(company.salesperson, dealer, suspension).status_code == 404
