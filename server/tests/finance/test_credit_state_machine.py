"""Runs random business steps through the API, and checks the credit figures after each one."""

from datetime import timedelta
from decimal import Decimal
from itertools import pairwise

from hypothesis import HealthCheck, seed, settings
from hypothesis import strategies as st
from hypothesis.stateful import initialize, invariant, precondition, rule, run_state_machine_as_test

from dealerlane.finance.ledger_check import find_ledger_differences
from tests.support import finance
from tests.support.expected_account import TERM_DAYS
from tests.support.order_machine import OrderMachine, draw_item
from tests.support.prices import get_remaining_quota

MACHINE_SETTINGS = settings(
    max_examples=12,
    stateful_step_count=40,
    deadline=None,
    database=None,
    suppress_health_check=list(HealthCheck),
)
FIGURE_NAMES = ("opening", "debits", "credits", "closing")

amounts = st.decimals("0.01", "1500.00", places=2)
backdated_day_counts = st.integers(0, 40)


class CreditMachine(OrderMachine):
    def __init__(self, api):
        super().__init__(api)
        self.first_open_day = self.today.replace(day=1)
        self.invoices = []
        self.receipts = []
        self.statements = []
        self.adjustment_count = 0

    def choose_entry_day(self, days_ago):
        return max(self.first_open_day, self.today - timedelta(days=days_ago))

    @initialize(data=st.data(), qty=st.integers(10, 15))
    def start_with_history(self, data, qty):
        """Make the late steps of an order's life possible at once, since runs are short."""
        self.submit_order(qty)
        self.ship_order(data, 5)
        self.record_invoice(shipment_count=1, days_ago=10)
        self.ship_order(data, 3)
        self.request_return(data, 2)
        self.decide_return("approve")
        self.submit_order(qty)

    @precondition(OrderMachine.find_uninvoiced_shipments)
    @rule(shipment_count=st.integers(1, 3), days_ago=backdated_day_counts)
    def record_invoice(self, shipment_count, days_ago):
        shipments = self.find_uninvoiced_shipments()[:shipment_count]
        day = self.choose_entry_day(days_ago)
        records = [shipment.record for shipment in shipments]
        invoice = finance.record_invoice(self.admin, *records, date=str(day))
        entry = self.account.add_entry(day, sum(item.amount for item in shipments), TERM_DAYS)
        self.invoices.append((invoice, entry, shipments))
        for shipment in shipments:
            shipment.is_invoiced = True

    @precondition(lambda self: self.invoices)
    @rule(data=st.data())
    def void_invoice(self, data):
        invoice, entry, shipments = item = draw_item(data, self.invoices)
        self.invoices.remove(item)
        finance.void_invoice(self.admin, invoice)
        self.account.reverse_entry(entry, self.today)
        for shipment in shipments:
            shipment.is_invoiced = False

    @precondition(lambda self: len(self.receipts) <= len(self.account.shipments))
    @rule(amount=amounts, days_ago=backdated_day_counts)
    def record_receipt(self, amount, days_ago):
        day = self.choose_entry_day(days_ago)
        receipt = finance.record_receipt(self.admin, self.dealer, str(amount), date=str(day))
        self.receipts.append((receipt, self.account.add_entry(day, -amount)))

    @precondition(lambda self: self.receipts)
    @rule(data=st.data())
    def void_receipt(self, data):
        receipt, entry = item = draw_item(data, self.receipts)
        self.receipts.remove(item)
        finance.void_receipt(self.admin, receipt)
        self.account.reverse_entry(entry, self.today)

    @precondition(lambda self: self.adjustment_count < 3)
    @rule(amount=amounts, sign=st.sampled_from([1, -1]))
    def post_adjustment(self, amount, sign):
        finance.post_adjustment(self.admin, self.dealer, str(sign * amount))
        self.account.add_entry(self.today, sign * amount)
        self.adjustment_count += 1

    @rule(day_count=st.integers(5, 25))
    def advance_clock(self, day_count):
        self.today += timedelta(days=day_count)
        finance.set_date(self.today)

    @precondition(lambda self: self.first_open_day < self.today.replace(day=1))
    @rule(is_newest_first=st.booleans())
    def issue_statements(self, is_newest_first):
        month_start = self.today.replace(day=1)
        day_offsets = range((month_start - self.first_open_day).days)
        months = {f"{self.first_open_day + timedelta(days=offset):%Y-%m}" for offset in day_offsets}
        for month in sorted(months, reverse=is_newest_first):
            finance.issue_statements(self.admin, month)
        self.first_open_day = month_start

        self.statements = self.dealer.list_items("/statements", limit=100)[::-1]
        issued_months = {statement["month"] for statement in self.statements} & months
        assert issued_months == set(filter(self.account.calculate_statement, months))

    @invariant()
    def check_credit(self):
        credit = finance.get_credit(self.dealer)
        assert Decimal(credit["outstanding"]) == self.account.calculate_outstanding()
        assert Decimal(credit["overdue"]) == self.account.calculate_overdue(self.today)

    @invariant()
    def check_quota(self):
        remaining_quota = get_remaining_quota(self.dealer, self.special_price)
        assert remaining_quota == self.account.count_remaining_quota() >= 0

    @invariant()
    def check_statements(self):
        for statement in self.statements:
            figures = tuple(Decimal(statement[name]) for name in FIGURE_NAMES)
            assert figures == self.account.calculate_statement(statement["month"])
        for previous, statement in pairwise(self.statements):
            assert statement["opening"] == previous["closing"]

    def teardown(self):
        assert self.admin.run_in_transaction(find_ledger_differences) == []


def test_credit_quota_and_statements_stay_true_through_random_steps(api):
    run_state_machine_as_test(seed(2027)(lambda: CreditMachine(api)), settings=MACHINE_SETTINGS)
