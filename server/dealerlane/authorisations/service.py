"""Authorises, renews and revokes product lines. None of it affects submitted orders."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select

from dealerlane.access_control.principals import Context
from dealerlane.access_control.records import load_record, lock_dealer_record, lock_record
from dealerlane.authorisations.schemas import (
    AuthorisationBatchInput,
    AuthorisationInput,
    GrantInput,
    RenewalInput,
)
from dealerlane.catalog.models import Authorisation, ProductLine
from dealerlane.core.clock import get_business_date, get_current_time
from dealerlane.core.database import save_records
from dealerlane.core.date_checks import check_not_past
from dealerlane.core.errors import ConflictError, InvalidInputError, WrongStateError
from dealerlane.dealers.events import DealerEventKind, record_dealer_event
from dealerlane.master_data.dealer import Dealer


async def record_line_event(
    context: Context, authorisation: Authorisation, kind: DealerEventKind, comment: str = ""
) -> None:
    line = await context.session.get_one(ProductLine, authorisation.product_line_id)
    await record_dealer_event(
        context,
        authorisation.dealer_id,
        kind,
        subject=line.name,
        comment=comment,
        params={"validTo": authorisation.valid_to.isoformat()},
    )


async def grant_line(
    context: Context, grant: GrantInput, line_id: UUID, field: str
) -> Authorisation:
    """Authorise one line, or renew it if it has expired. The caller holds the dealer's lock."""
    line = await load_record(context, ProductLine, line_id, field=field)
    if line.is_archived:
        raise ConflictError("lineArchived", f"product_line_id={line_id} is archived", field=field)
    statement = select(Authorisation).where(
        Authorisation.dealer_id == grant.dealer_id,
        Authorisation.product_line_id == line_id,
        col(Authorisation.revoked_at).is_(None),
    )
    existing = (await context.session.exec(statement)).first()
    if existing and existing.valid_to >= get_business_date():
        message = f"product_line_id={line_id} is authorised until valid_to={existing.valid_to}"
        raise ConflictError("lineAlreadyAuthorised", message, {"name": line.name}, field=field)

    values = grant.model_dump(include={"dealer_id", "region", "valid_to"}, by_alias=False)
    authorisation = existing or Authorisation(**values, product_line_id=line_id)
    authorisation.sqlmodel_update(values)
    await save_records(context.session, authorisation)
    kind = DealerEventKind.LINE_RENEWED if existing else DealerEventKind.LINE_AUTHORISED
    await record_line_event(context, authorisation, kind)
    return authorisation


async def grant_lines(
    context: Context, grant: GrantInput, line_ids: Sequence[UUID], field: str
) -> list[Authorisation]:
    await lock_record(context, Dealer, grant.dealer_id, field="dealerId")
    check_not_past(grant.valid_to, "validTo")
    return [await grant_line(context, grant, line_id, field) for line_id in dict.fromkeys(line_ids)]


async def authorise_product_line(context: Context, body: AuthorisationInput) -> Authorisation:
    (authorisation,) = await grant_lines(context, body, [body.product_line_id], "productLineId")
    return authorisation


async def authorise_product_lines(
    context: Context, body: AuthorisationBatchInput
) -> list[Authorisation]:
    return await grant_lines(context, body, body.product_line_ids, "productLineIds")


async def lock_authorisation(
    context: Context, authorisation_id: UUID, field: str | None = None
) -> Authorisation:
    _, authorisation = await lock_dealer_record(
        context, Authorisation, authorisation_id, field=field
    )
    if authorisation.revoked_at:
        raise WrongStateError(f"authorisation_id={authorisation_id} is revoked")
    return authorisation


async def renew_authorisations(context: Context, body: RenewalInput) -> None:
    """Extend all of the authorisations, which may be of several dealers, or none."""
    check_not_past(body.valid_to, "validTo")
    field = "authorisationIds"
    records = [
        await load_record(context, Authorisation, authorisation_id, field=field)
        for authorisation_id in set(body.authorisation_ids)
    ]
    # One lock order for all requests, so that two renewals cannot deadlock.
    for record in sorted(records, key=lambda item: (item.dealer_id, item.id)):
        authorisation = await lock_authorisation(context, record.id, field)
        if body.valid_to <= authorisation.valid_to:
            message = f"validTo={body.valid_to} is not after valid_to={authorisation.valid_to}"
            raise InvalidInputError("renewalNotLater", message, field="validTo")
        authorisation.valid_to = body.valid_to
        await record_line_event(context, authorisation, DealerEventKind.LINE_RENEWED)


async def revoke_authorisation(context: Context, authorisation_id: UUID, reason: str) -> None:
    authorisation = await lock_authorisation(context, authorisation_id)
    authorisation.revoked_at = get_current_time()
    await record_line_event(context, authorisation, DealerEventKind.LINE_REVOKED, reason)
