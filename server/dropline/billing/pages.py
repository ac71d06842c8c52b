"""The hosted pages: a printable invoice, and the payment instructions."""

import secrets
from functools import partial
from typing import Any

from babel import Locale
from fastapi import APIRouter
from fastapi.responses import HTMLResponse
from sqlalchemy import select

from dropline.billing.formatting import format_amount, format_local_date
from dropline.billing.invoices import list_open_invoices
from dropline.billing.links import PAGES_PATH, HostedPage, create_page_url, read_page_token
from dropline.billing.models import PAYMENT_TERM, Invoice, InvoiceLineKind
from dropline.billing.plans import PLANS
from dropline.billing.renewal import get_current_subscription
from dropline.core.dependencies import Uow
from dropline.core.runtime import UnitOfWork
from dropline.core.templates import templates
from dropline.deliveries.models import Delivery
from dropline.members.models import Member, MemberStatus, Role
from dropline.partners.models import Partner

MAX_LISTED_DELIVERIES = 500

router = APIRouter(prefix=PAGES_PATH, include_in_schema=False)


@router.get(f"/{HostedPage.INVOICE}/{{token}}")
async def show_invoice_page(uow: Uow, token: str) -> HTMLResponse:
    invoice_id = read_page_token(uow, HostedPage.INVOICE, token)
    invoice = await uow.session.get(Invoice, invoice_id) if invoice_id else None
    if invoice is None:
        return _render_page(uow, "expired", status_code=404)

    deliveries = await uow.session.execute(
        select(Delivery.reference, Delivery.completed_at, Delivery.status, Delivery.fee_final)
        .where(Delivery.invoice_id == invoice.id)
        .order_by(Delivery.completed_at)
        .limit(MAX_LISTED_DELIVERIES)
    )
    fee_lines = [line for line in invoice.lines if line.kind == InvoiceLineKind.DELIVERY_FEES]
    return _render_partner_page(
        uow,
        "invoice",
        await uow.session.get_one(Partner, invoice.partner_id),
        invoice=invoice,
        deliveries=deliveries.all(),
        delivery_count=sum(line.quantity for line in fee_lines),
    )


@router.get(f"/{HostedPage.PAYMENT_METHOD}/{{token}}")
async def show_payment_method_page(uow: Uow, token: str) -> HTMLResponse:
    partner_id = read_page_token(uow, HostedPage.PAYMENT_METHOD, token)
    partner = await uow.session.get(Partner, partner_id) if partner_id else None
    if partner is None:
        return _render_page(uow, "expired", status_code=404)

    subscription = await get_current_subscription(uow, partner.id)
    owner_emails = await uow.session.scalars(
        select(Member.email)
        .where(
            Member.partner_id == partner.id,
            Member.role == Role.OWNER,
            Member.status == MemberStatus.ACTIVE,
        )
        .order_by(Member.email)
    )
    return _render_partner_page(
        uow,
        "payment_method",
        partner,
        plan=PLANS[subscription.plan_id],
        subscription=subscription,
        owner_emails=owner_emails.all(),
        open_invoices=await list_open_invoices(uow, partner.id),
        payment_term_days=PAYMENT_TERM.days,
        create_invoice_url=partial(create_page_url, uow, HostedPage.INVOICE),
    )


def _render_partner_page(
    uow: UnitOfWork, template: str, partner: Partner, **context: Any
) -> HTMLResponse:
    return _render_page(
        uow,
        template,
        partner=partner,
        country_name=Locale("en").territories[partner.country],
        format_amount=partial(format_amount, currency=partner.currency),
        format_date=partial(format_local_date, time_zone=partner.time_zone),
        **context,
    )


def _render_page(
    uow: UnitOfWork, template: str, *, status_code: int = 200, **context: Any
) -> HTMLResponse:
    nonce = secrets.token_urlsafe()
    html = templates.get_template(f"billing/{template}.html").render(
        settings=uow.settings,
        contact_email=uow.settings.billing_email or uow.settings.mail_from,
        now=uow.now(),
        nonce=nonce,
        **context,
    )
    headers = {
        "Cache-Control": "no-store",
        "Content-Security-Policy": (
            f"default-src 'none'; img-src data:; style-src 'nonce-{nonce}'; "
            f"script-src 'nonce-{nonce}'; frame-ancestors 'none'"
        ),
        "Referrer-Policy": "no-referrer",
        "X-Robots-Tag": "noindex",
    }
    return HTMLResponse(html, status_code, headers)
