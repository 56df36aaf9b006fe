import datetime
from collections import defaultdict
from decimal import Decimal
from functools import partial
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select

from corbel.fees.models import Milestone, Payment
from corbel.fees.totals import calculate_fee_totals, select_milestones
from corbel.formatting import format_amount, format_date
from corbel.reports.document import Content, Document, ImageRegistry
from corbel.reports.scope import ProjectScope


class ReceivedAmount(NamedTuple):
    date: datetime.date | None
    milestone_name: str
    amount: Decimal


async def build_fee_statement(scope: ProjectScope) -> Document:
    content: Content = {"fees": await describe_fees(scope)}
    return Document("fee-statement.typ", "Fee statement", content, ImageRegistry(scope))


async def list_milestones(scope: ProjectScope) -> list[Milestone]:
    return list(await scope.session.scalars(select_milestones(scope.project.id)))


async def list_received_amounts(
    scope: ProjectScope, milestones: list[Milestone]
) -> list[ReceivedAmount]:
    """Return the base amounts and the payments by date. They add up to the received total."""
    payments: dict[UUID, list[Payment]] = defaultdict(list)
    query = select(Payment).filter_by(project_id=scope.project.id).order_by(Payment.created_at)
    for payment in await scope.session.scalars(query.filter_by(studio_id=scope.studio.id)):
        payments[payment.milestone_id].append(payment)
    entries = []
    for milestone in milestones:
        name = milestone.name
        if milestone.base_amount:
            entries.append(ReceivedAmount(milestone.base_date, name, milestone.base_amount))
        entries += [ReceivedAmount(item.date, name, item.amount) for item in payments[milestone.id]]
    return sorted(entries, key=lambda entry: entry.date or datetime.date.max)


async def describe_fees(scope: ProjectScope) -> Content:
    format_money = partial(format_amount, currency=scope.studio.currency)
    totals = await calculate_fee_totals(scope.session, scope.project.id)
    milestones = await list_milestones(scope)
    return {
        "currency": scope.studio.currency,
        "billed": format_money(totals.billed_amount),
        "received": format_money(totals.received_amount),
        "balance": format_money(totals.balance),
        "is_in_credit": totals.balance < 0,
        "milestones": [
            {
                "name": milestone.name,
                "billed": format_money(milestone.billed_amount),
                "billed_date": milestone.billed_date and format_date(milestone.billed_date),
                "received": format_money(milestone.received_amount),
                "outstanding": format_money(milestone.outstanding_amount),
            }
            for milestone in milestones
        ],
        "payments": [
            {
                "date": format_date(entry.date) if entry.date else "No date",
                "milestone_name": entry.milestone_name,
                "amount": format_money(entry.amount),
            }
            for entry in await list_received_amounts(scope, milestones)
        ],
    }
