"""The order, shipment and return steps of the credit state machine."""

from datetime import date

from hypothesis import strategies as st
from hypothesis.stateful import RuleBasedStateMachine, precondition, rule

from tests.support import expected_account as expected
from tests.support.company import Company
from tests.support.finance import set_date
from tests.support.orders import request_change, submit_order
from tests.support.prices import create_special_price
from tests.support.processes import approve_process, reject_process, withdraw_process
from tests.support.returns import cancel_return, receive_return, submit_return
from tests.support.shipments import close_order, ship_order, void_shipment

quantities = st.integers(1, 20)
outcomes = st.sampled_from(["approve", "approve", "approve", "reject", "withdraw"])


def draw_item(data, items):
    return items[data.draw(st.integers(0, len(items) - 1))]


class OrderMachine(RuleBasedStateMachine):
    def __init__(self, api):
        super().__init__()
        api.clear_database()
        self.today = date(2027, 1, 20)
        set_date(self.today)
        self.company = Company(api)
        self.admin = self.company.admin
        self.dealer = self.company.create_dealer(
            creditLimit=str(expected.CREDIT_LIMIT), termDays=expected.TERM_DAYS
        )
        self.product = self.company.create_product(str(expected.LIST_PRICE))
        price, quota = str(expected.SPECIAL_PRICE), expected.QUOTA
        self.special_price = create_special_price(
            self.company, self.dealer, self.product, price, quota, validTo="2099-12-31"
        )
        self.account = expected.ExpectedAccount()
        self.pending_returns = []
        self.approved_returns = []

    def find_orders(self, *statuses):
        return [order for order in self.account.orders if order.status in statuses]

    def find_shippable_orders(self):
        orders = self.find_orders("confirmed", "shipped")
        return [order for order in orders if order.shipped_qty < order.line.qty]

    def find_closable_orders(self):
        return [order for order in self.find_shippable_orders() if order.shipped_qty]

    def find_uninvoiced_shipments(self):
        return [shipment for shipment in self.account.shipments if not shipment.is_invoiced]

    def find_voidable_shipments(self):
        return [item for item in self.find_uninvoiced_shipments() if not item.order.returned_qty]

    def find_returnable_shipments(self):
        shipments = self.account.shipments
        return [item for item in shipments if item.order.returned_qty < item.order.shipped_qty]

    def decide_process(self, record, outcome, **approval):
        if outcome == "approve":
            approve_process(self.company.salesperson, record, **approval)
        elif outcome == "reject":
            reject_process(self.company.salesperson, record)
        else:
            withdraw_process(self.dealer, record)

    # Limits like this one keep the steps that are always possible from crowding out the others.
    @precondition(lambda self: len(self.find_orders("confirmed", "overLimitPending")) < 2)
    @rule(qty=quantities)
    def submit_order(self, qty):
        line = self.account.price_line(qty)
        is_over_limit = self.account.calculate_outstanding() + line.amount > expected.CREDIT_LIMIT
        status = "overLimitPending" if is_over_limit else "confirmed"
        record = submit_order(self.dealer, self.product, qty)
        assert (record["status"], record["total"]) == (status, str(line.amount))
        self.account.orders.append(expected.ExpectedOrder(record, line, status))

    @precondition(lambda self: self.find_orders("overLimitPending"))
    @rule(data=st.data(), outcome=outcomes)
    def decide_over_limit(self, data, outcome):
        order = draw_item(data, self.find_orders("overLimitPending"))
        self.decide_process(order.record, outcome)
        order.status = "confirmed" if outcome == "approve" else "draft"

    @precondition(lambda self: self.find_orders("confirmed"))
    @rule(data=st.data())
    def request_change(self, data):
        order = draw_item(data, self.find_orders("confirmed"))
        qty = data.draw(quantities.filter(lambda value: value != order.line.qty))
        order.change = request_change(self.dealer, order.record, (self.product, qty))
        if qty < order.line.qty:
            order.new_line = expected.Line(qty, order.line.unit_price)
        else:
            order.new_line = self.account.price_line(qty, order.line.quota_qty)
        order.status = "changePending"

    @precondition(lambda self: self.find_orders("changePending"))
    @rule(data=st.data(), outcome=outcomes)
    def decide_change(self, data, outcome):
        order = draw_item(data, self.find_orders("changePending"))
        self.decide_process(order.change, outcome, acceptOverLimit=True)
        if outcome == "approve":
            order.line = order.new_line
        order.status, order.new_line = "confirmed", None

    @precondition(lambda self: len(self.find_orders("confirmed")) > 1)
    @rule(data=st.data())
    def cancel_order(self, data):
        order = draw_item(data, self.find_orders("confirmed"))
        self.admin.post(f"/orders/{order.record['id']}/cancel", {"reason": "Not needed"})
        order.status = "cancelled"

    @precondition(find_shippable_orders)
    @rule(data=st.data(), qty=st.integers(1, 8))
    def ship_order(self, data, qty):
        order = draw_item(data, self.find_shippable_orders())
        qty = min(qty, order.line.qty - order.shipped_qty)
        record = ship_order(self.admin, order.record, (self.product, qty))
        self.account.shipments.append(expected.ExpectedShipment(record, order, qty))
        order.shipped_qty += qty
        order.status = "shipped"

    @precondition(find_closable_orders)
    @rule(data=st.data())
    def close_remainder(self, data):
        order = draw_item(data, self.find_closable_orders())
        close_order(self.admin, order.record)
        order.line.qty, order.is_closed = order.shipped_qty, True

    @precondition(find_voidable_shipments)
    @rule(data=st.data())
    def void_shipment(self, data):
        shipment = draw_item(data, self.find_voidable_shipments())
        void_shipment(self.admin, shipment.record)
        self.account.shipments.remove(shipment)
        order = shipment.order
        order.shipped_qty -= shipment.qty
        order.status = "shipped" if order.shipped_qty or order.is_closed else "confirmed"

    @precondition(find_returnable_shipments)
    @rule(data=st.data(), qty=quantities)
    def request_return(self, data, qty):
        shipment = draw_item(data, self.find_returnable_shipments())
        order = shipment.order
        qty = min(qty, order.shipped_qty - order.returned_qty)
        record = submit_return(self.dealer, shipment.record, qty)
        self.pending_returns.append(expected.ExpectedReturn(record, order, qty))
        order.returned_qty += qty

    @precondition(lambda self: self.pending_returns)
    @rule(outcome=outcomes)
    def decide_return(self, outcome):
        item = self.pending_returns.pop(0)
        self.decide_process(item.record, outcome)
        if outcome == "approve":
            self.approved_returns.append(item)
        else:
            item.order.returned_qty -= item.qty

    @precondition(lambda self: self.approved_returns)
    @rule(missing_qty=st.integers(0, 3))
    def finish_return(self, missing_qty):
        """Receive the goods that arrive, or cancel the return when none do."""
        item = self.approved_returns.pop(0)
        received_qty = max(0, item.qty - missing_qty)
        if received_qty:
            receive_return(self.admin, item.record, receivedQty=received_qty)
            self.account.add_entry(self.today, -received_qty * item.order.line.unit_price)
        else:
            cancel_return(self.dealer, item.record)
        item.order.returned_qty -= item.qty - received_qty
