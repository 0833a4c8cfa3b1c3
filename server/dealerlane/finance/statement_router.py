from typing import Annotated
from uuid import UUID

from fastapi import Query

from dealerlane.access_control.dependencies import require_permission
from dealerlane.access_control.permissions import Permission
from dealerlane.access_control.principals import Context
from dealerlane.core.fields import Month
from dealerlane.core.paging import Page, PageQuery
from dealerlane.core.routing import create_router
from dealerlane.finance import entries, statement_issue, statements
from dealerlane.finance.schemas import LedgerEntryOutput
from dealerlane.finance.statement_schemas import (
    DisputeInput,
    IssueInput,
    IssueOutput,
    ReplyInput,
    StatementOutput,
    StatementQuery,
    StatementRowOutput,
)

router = create_router("statements")

ReadContext = Annotated[Context, require_permission(Permission.FINANCE_READ)]
IssueContext = Annotated[Context, require_permission(Permission.STATEMENT_ISSUE)]
ConfirmContext = Annotated[Context, require_permission(Permission.STATEMENT_CONFIRM)]


@router.get("/statements")
async def list_statements(
    context: ReadContext, query: Annotated[StatementQuery, Query()]
) -> Page[StatementRowOutput]:
    return await statements.list_statements(context, query)


@router.get("/statements/issue")
async def preview_statement_issue(context: IssueContext, month: Month) -> IssueOutput:
    """What issuing `month` would do now."""
    return await statement_issue.preview_issue(context, month)


@router.post("/statements/issue")
async def issue_statements(context: IssueContext, body: IssueInput) -> IssueOutput:
    """Issues to each dealer that had a balance or an entry in `month` and has no statement yet."""
    return await statement_issue.issue_statements(context, body.month)


@router.get("/statements/{statement_id}")
async def get_statement(context: ReadContext, statement_id: UUID) -> StatementOutput:
    return await statements.get_statement(context, statement_id)


@router.get("/statements/{statement_id}/lines")
async def list_statement_lines(
    context: ReadContext, statement_id: UUID, query: Annotated[PageQuery, Query()]
) -> Page[LedgerEntryOutput]:
    """Oldest first."""
    return await entries.list_statement_lines(context, statement_id, query)


@router.post("/statements/{statement_id}/confirm")
async def confirm_statement(context: ConfirmContext, statement_id: UUID) -> StatementOutput:
    await statements.confirm_statement(context, statement_id)
    return await statements.get_statement(context, statement_id)


@router.post("/statements/{statement_id}/dispute")
async def dispute_statement(
    context: ConfirmContext, statement_id: UUID, body: DisputeInput
) -> StatementOutput:
    await statements.dispute_statement(context, statement_id, body.reason)
    return await statements.get_statement(context, statement_id)


@router.post("/statements/{statement_id}/reply")
async def reply_to_dispute(
    context: IssueContext, statement_id: UUID, body: ReplyInput
) -> StatementOutput:
    await statements.reply_to_dispute(context, statement_id, body.comment)
    return await statements.get_statement(context, statement_id)
