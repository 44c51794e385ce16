"""Imports framies that have no creator and earn no points."""

import enum
from collections.abc import AsyncIterator, Awaitable, Callable, Iterable
from dataclasses import dataclass
from functools import partial
from pathlib import Path
from uuid import UUID, uuid5

from pydantic import ValidationError
from sqlalchemy import select

from framewalk.errors import ConflictError, InvalidInputError
from framewalk.framies.duplicates import find_duplicates
from framewalk.framies.models import Framie
from framewalk.framies.schemas import FramieCreate
from framewalk.framies.service import insert_framie
from framewalk.geo import Position
from framewalk.importer.covers import CoverDirectory
from framewalk.importer.readers import SourceRow
from framewalk.importer.schemas import ImportRow
from framewalk.media.attachments import attach_media
from framewalk.media.images import create_variants
from framewalk.media.uploads import insert_media, store_ownerless_photo
from framewalk.resources import Resources
from framewalk.text import normalize_search_text
from framewalk.transaction import Transaction, open_transaction

FRAMIE_ID_NAMESPACE = UUID("6f1c1f0e-7b0a-4c56-9d2e-3a8f5b7c9e14")


class Outcome(enum.StrEnum):
    IMPORTED = "imported"
    DUPLICATE = "duplicate"
    FAILED = "failed"


@dataclass(frozen=True)
class RowResult:
    location: str
    outcome: Outcome
    message: str


# Returns the title of the framie that the row duplicates, or None after inserting the row.
RowInserter = Callable[[ImportRow, Path], Awaitable[str | None]]


async def import_rows(
    resources: Resources, rows: Iterable[SourceRow], covers: CoverDirectory
) -> AsyncIterator[RowResult]:
    """Commit each row on its own, so that a second run resumes an interrupted one."""
    for row in rows:
        yield await _process_row(row, covers, partial(_import_row, resources))


async def simulate_import(
    resources: Resources, rows: Iterable[SourceRow], covers: CoverDirectory
) -> AsyncIterator[RowResult]:
    """Yield what `import_rows` would, from one transaction that is rolled back."""
    async with open_transaction(resources) as transaction:
        for row in rows:
            yield await _process_row(row, covers, partial(_simulate_row, transaction))
        await transaction.session.rollback()


async def _process_row(source: SourceRow, covers: CoverDirectory, insert: RowInserter) -> RowResult:
    build_result = partial(RowResult, source.location)
    if source.error is not None:
        return build_result(Outcome.FAILED, source.error)
    try:
        row = ImportRow.model_validate(source.values)
    except ValidationError as error:
        return build_result(Outcome.FAILED, _describe_invalid_values(error))

    try:
        duplicate_title = await insert(row, covers.find_path(row.cover))
    except (InvalidInputError, PermissionError) as error:
        return build_result(Outcome.FAILED, f"cover={row.cover!r}: {error}")
    except ConflictError:
        # A concurrent run inserted the same row.
        duplicate_title = row.title
    if duplicate_title is not None:
        return build_result(Outcome.DUPLICATE, f"{duplicate_title!r} already exists")
    return build_result(Outcome.IMPORTED, row.title)


async def _import_row(resources: Resources, row: ImportRow, cover_file: Path) -> str | None:
    async with open_transaction(resources) as transaction:
        if duplicate_title := await _find_duplicate_title(transaction, row):
            return duplicate_title
    with cover_file.open("rb") as file:
        cover_path = await store_ownerless_photo(resources, file)
    async with open_transaction(resources) as transaction:
        await _insert_row(transaction, row, cover_path)
    return None


async def _simulate_row(transaction: Transaction, row: ImportRow, cover_file: Path) -> str | None:
    if duplicate_title := await _find_duplicate_title(transaction, row):
        return duplicate_title
    with cover_file.open("rb") as file:
        await create_variants(file)
    await _insert_row(transaction, row, await insert_media(transaction))
    return None


async def _find_duplicate_title(transaction: Transaction, row: ImportRow) -> str | None:
    session = transaction.session
    # The id also finds an earlier import that a moderator has hidden since.
    if title := await session.scalar(select(Framie.title).where(Framie.id == _build_id(row))):
        return title
    duplicates = await find_duplicates(
        session, title=row.title, position=Position(row.lat, row.lng)
    )
    return duplicates[0].title if duplicates else None


async def _insert_row(transaction: Transaction, row: ImportRow, cover_path: str) -> None:
    await attach_media(transaction, owner_id=None, path=cover_path)
    fields = row.model_dump(exclude={"cover", "credit"})
    draft = FramieCreate(id=_build_id(row), cover_path=cover_path, **fields)
    await insert_framie(transaction, draft, cover_credit=row.credit)


def _build_id(row: ImportRow) -> UUID:
    key = f"{normalize_search_text(row.title)} {row.lat:.5f} {row.lng:.5f}"
    return uuid5(FRAMIE_ID_NAMESPACE, key)


def _describe_invalid_values(error: ValidationError) -> str:
    return "; ".join(
        f"{issue['loc'][0]} is missing"
        if issue["type"] == "missing"
        else f"{issue['loc'][0]}={issue['input']!r}: {issue['msg']}"
        for issue in error.errors()
    )
