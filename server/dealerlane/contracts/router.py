from typing import Annotated
from uuid import UUID

from fastapi import Query

from dealerlane.access_control.dependencies import require_permission
from dealerlane.access_control.permissions import Permission
from dealerlane.access_control.principals import Context
from dealerlane.contracts import linked_orders, queries, service
from dealerlane.contracts.schemas import (
    ContractFormOutput,
    ContractFormQuery,
    ContractInput,
    ContractOutput,
    ContractQuery,
    ContractQuoteInput,
    ContractQuoteOutput,
    ContractRowOutput,
    LinkableOrderQuery,
    ValuedOrderOutput,
)
from dealerlane.core.paging import Page
from dealerlane.core.routing import create_router

router = create_router("contracts")

ReadContext = Annotated[Context, require_permission(Permission.CONTRACT_READ)]
RequestContext = Annotated[Context, require_permission(Permission.CONTRACT_REQUEST)]


@router.get("/contracts")
async def list_contracts(
    context: ReadContext, query: Annotated[ContractQuery, Query()]
) -> Page[ContractRowOutput]:
    return await queries.list_contracts(context, query)


@router.post("/contracts", status_code=201)
async def submit_contract(context: RequestContext, body: ContractInput) -> ContractOutput:
    contract = await service.submit_contract(context, body)
    return await queries.get_contract(context, contract.id)


@router.get("/contracts/form")
async def prepare_contract_form(
    context: RequestContext, query: Annotated[ContractFormQuery, Query()]
) -> ContractFormOutput:
    """Starts from one order, or from the review of an earlier contract."""
    return await queries.prepare_contract_form(context, query)


@router.get("/contracts/linkable-orders")
async def list_linkable_orders(
    context: RequestContext, query: Annotated[LinkableOrderQuery, Query()]
) -> Page[ValuedOrderOutput]:
    return await linked_orders.list_linkable_orders(context, query)


@router.post("/contracts/quote")
async def quote_contract(context: RequestContext, body: ContractQuoteInput) -> ContractQuoteOutput:
    return await service.quote_contract(context, body)


@router.get("/contracts/{contract_id}")
async def get_contract(context: ReadContext, contract_id: UUID) -> ContractOutput:
    return await queries.get_contract(context, contract_id)
