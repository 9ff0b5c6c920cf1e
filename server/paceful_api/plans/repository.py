"""Stores each install's progression by week index."""

from collections.abc import Callable
from datetime import datetime
from uuid import UUID

from sqlalchemy import DateTime, SmallInteger, bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlalchemy.orm import Mapped, mapped_column

from paceful_api.database import Base, Database
from paceful_api.plans.progression import Progression


class PlanProgression(Base):
    """Rows never expire, so an install restored from an old backup finds its week."""

    __tablename__ = "plan_progressions"

    install_id: Mapped[UUID] = mapped_column(primary_key=True)
    week_index: Mapped[int] = mapped_column(primary_key=True)
    level: Mapped[int] = mapped_column(SmallInteger)
    progression_index: Mapped[int]
    requested_at: Mapped[datetime] = mapped_column(DateTime(timezone=True))


SELECT_WEEK = select(PlanProgression.level, PlanProgression.progression_index).where(
    PlanProgression.install_id == bindparam("install_id"),
    PlanProgression.week_index == bindparam("week_index"),
)
INSERT_WEEK = insert(PlanProgression)
UPSERT_WEEK = INSERT_WEEK.on_conflict_do_update(
    index_elements=[PlanProgression.install_id, PlanProgression.week_index],
    set_={
        PlanProgression.level: INSERT_WEEK.excluded.level,
        PlanProgression.progression_index: INSERT_WEEK.excluded.progression_index,
        PlanProgression.requested_at: INSERT_WEEK.excluded.requested_at,
    },
    # The app keeps its latest request's plan, even if an abandoned request finishes after it.
    where=PlanProgression.requested_at <= INSERT_WEEK.excluded.requested_at,
)


class ProgressionRepository:
    def __init__(self, database: Database) -> None:
        self._database = database

    async def save_week(
        self,
        install_id: UUID,
        week_index: int,
        requested_at: datetime,
        derive_from_previous: Callable[[Progression | None], Progression],
    ) -> Progression:
        """Derive the week's progression from the previous week's row, store it and return it.

        No lock is needed: requests for one week read the same row, which none of them writes.
        """

        async def derive_and_upsert(connection: AsyncConnection) -> Progression:
            previous = await select_week(connection, install_id, week_index - 1)
            progression = derive_from_previous(previous)
            row = {
                "install_id": install_id,
                "week_index": week_index,
                "level": progression.level,
                "progression_index": progression.index,
                "requested_at": requested_at,
            }
            await connection.execute(UPSERT_WEEK, row)
            return progression

        return await self._database.run_operation(derive_and_upsert)


async def select_week(
    connection: AsyncConnection, install_id: UUID, week_index: int
) -> Progression | None:
    parameters = {"install_id": install_id, "week_index": week_index}
    row = (await connection.execute(SELECT_WEEK, parameters)).one_or_none()
    return None if row is None else Progression(row.level, row.progression_index)
