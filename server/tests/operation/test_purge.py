from datetime import timedelta

import pytest

from dealerlane import purge
from dealerlane.core.clock import get_current_time, set_current_time
from tests.support.company import ADMIN_PASSWORD
from tests.support.locks import hold_lock
from tests.support.organisation import request_sign_in
from tests.support.prices import advance_days
from tests.support.returns import submit_return, upload_photo
from tests.support.shipments import create_shipment


def run_purge(api):
    api.client.portal.call(purge.purge_expired_rows, api.client.app.state.database)


def count_rows(api, table_name):
    return api.execute_sql(f"SELECT count(*) FROM {table_name}")[0][0]


def store_idempotency_key(company, key="first"):
    company.admin.request("POST", "/messages/read-all", headers={"Idempotency-Key": key})


def start_session(company):
    request_sign_in(company.api, "admin", ADMIN_PASSWORD)


def fail_sign_in(company):
    request_sign_in(company.api, "admin", "wrong-password")


@pytest.mark.parametrize(
    ("table_name", "add_rows", "lifetime"),
    [
        ("user_session", start_session, timedelta(hours=12)),
        ("idempotency_key", store_idempotency_key, timedelta(days=7)),
        ("rate_limit_counter", fail_sign_in, timedelta(minutes=15)),
    ],
)
@pytest.mark.parametrize(("lifetime_ratio", "is_kept"), [(0.9, True), (1.1, False)])
def test_row_is_kept_until_it_expires(
    api, company, table_name, add_rows, lifetime, lifetime_ratio, is_kept
):
    initial_count = count_rows(api, table_name)
    add_rows(company)
    set_current_time(get_current_time() + lifetime * lifetime_ratio)

    run_purge(api)

    assert (count_rows(api, table_name) > initial_count) == is_kept


def test_only_old_unattached_photos_are_deleted(api, company, dealer, product):
    abandoned_path, attached_path = upload_photo(dealer), upload_photo(dealer)
    submit_return(dealer, create_shipment(company, dealer, product, 1), 1, photoPath=attached_path)
    advance_days(8)
    recent_path = upload_photo(dealer)

    run_purge(api)

    paths = (abandoned_path, attached_path, recent_path)
    assert [dealer.request("GET", path).status_code for path in paths] == [404, 200, 200]


def test_purge_continues_past_one_batch(api, company, monkeypatch):
    monkeypatch.setattr(purge, "BATCH_SIZE", 2)
    for key in "abcde":
        store_idempotency_key(company, key)
    advance_days(8)

    run_purge(api)

    assert count_rows(api, "idempotency_key") == 0


def test_purge_skips_a_row_that_another_process_holds(api, company):
    store_idempotency_key(company, "first")
    store_idempotency_key(company, "second")
    advance_days(8)

    with hold_lock(api, "SELECT FROM idempotency_key LIMIT 1 FOR UPDATE"):
        run_purge(api)

    assert count_rows(api, "idempotency_key") == 1
