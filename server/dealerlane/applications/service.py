"""Submits, edits and rejects applications."""

from typing import Any
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select

from dealerlane.access_control.principals import Context
from dealerlane.access_control.records import lock_record, lock_unscoped_record
from dealerlane.applications.models import ApplicationState, UserApplication
from dealerlane.applications.schemas import ApplicationInput, ApplicationPatch
from dealerlane.core.database import Session, save_records
from dealerlane.core.errors import NotFoundError
from dealerlane.processes.models import Process, ProcessType
from dealerlane.processes.service import lock_process_for_review, start_application_process


def build_summary(application: UserApplication) -> dict[str, Any]:
    return {"company": application.company, "side": application.side}


async def submit_application(session: Session, body: ApplicationInput) -> UUID | None:
    """Return the new application's id, or None where one is already pending for the mobile."""
    application = UserApplication(**body.model_dump(by_alias=False))
    statement = insert(UserApplication).values(application.model_dump()).on_conflict_do_nothing()
    if (await session.exec(statement.returning(col(UserApplication.id)))).first() is None:
        return None
    summary = build_summary(application)
    await start_application_process(session, application.id, application.name, summary)
    return application.id


async def load_process_id(session: Session, application_id: UUID) -> UUID:
    statement = select(Process.id).where(
        Process.ref_id == application_id, Process.type == ProcessType.USER_APP
    )
    process_id = (await session.exec(statement)).first()
    if process_id is None:
        raise NotFoundError(UserApplication, application_id)
    return process_id


async def lock_pending_application(
    context: Context, application_id: UUID
) -> tuple[Process, UserApplication]:
    process_id = await load_process_id(context.session, application_id)
    process = await lock_process_for_review(context, process_id)
    return process, await lock_record(context, UserApplication, application_id)


async def update_application(
    context: Context, application_id: UUID, patch: ApplicationPatch
) -> None:
    process, application = await lock_pending_application(context, application_id)
    application.sqlmodel_update(patch.get_sent_values())
    process.subject = application.name
    process.summary = build_summary(application)
    await save_records(context.session, process, application)


async def decline_application(context: Context, process: Process) -> None:
    application = await lock_unscoped_record(context.session, UserApplication, process.ref_id)
    application.state = ApplicationState.REJECTED
    application.handled_by = context.user.id
