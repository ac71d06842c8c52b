from sqlalchemy.exc import IntegrityError

from dropline.auth.errors import EmailInUseError
from dropline.core.runtime import UnitOfWork
from dropline.members.models import Member, MemberStatus


async def activate_member(uow: UnitOfWork, member: Member) -> None:
    """Give `member` the one login of its address, which the unique index decides in a race."""
    detail = f"{member.email} already signs in to a business"
    member.status = MemberStatus.ACTIVE
    uow.session.add(member)
    try:
        await uow.session.flush()
    except IntegrityError as error:
        raise EmailInUseError(detail, field="email") from error
