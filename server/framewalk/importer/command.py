import asyncio
import sys
from collections import Counter
from pathlib import Path
from typing import Annotated

import typer

from framewalk.database import DATABASE_ERRORS, describe_database_error
from framewalk.errors import ServiceUnavailableError
from framewalk.importer.covers import CoverDirectory
from framewalk.importer.readers import ImportFileError, SourceRow, read_rows
from framewalk.importer.service import Outcome, RowResult, import_rows, simulate_import
from framewalk.main import create_production_resources
from framewalk.settings import ProductionSettings, load_settings


def import_framies(
    file: Annotated[Path, typer.Argument(exists=True, dir_okay=False, help="CSV or GeoJSON.")],
    photo_directory: Annotated[Path, typer.Argument(exists=True, file_okay=False)],
    dry_run: Annotated[
        bool, typer.Option("--dry-run", help="Check every row and photo, and store nothing.")
    ] = False,
    encoding: Annotated[str, typer.Option(help="For example cp1252 or utf-16.")] = "utf-8-sig",
) -> None:
    """Create framies from FILE, with covers from PHOTO_DIRECTORY. Safe to run again."""
    try:
        rows = read_rows(file, encoding)
    except ImportFileError as error:
        raise SystemExit(f"{file}: {error}") from None

    try:
        results = asyncio.run(_run_import(rows, CoverDirectory(photo_directory), dry_run=dry_run))
    except (*DATABASE_ERRORS, ServiceUnavailableError) as error:
        reason = describe_database_error(error)
        raise SystemExit(f"The import stopped: {reason}. Run it again to resume.") from None

    _print_report(results, dry_run=dry_run)
    if any(result.outcome is Outcome.FAILED for result in results):
        raise typer.Exit(1)


async def _run_import(
    rows: list[SourceRow], covers: CoverDirectory, *, dry_run: bool
) -> list[RowResult]:
    resources = create_production_resources(load_settings(ProductionSettings))
    process_rows = simulate_import if dry_run else import_rows
    try:
        with typer.progressbar(rows, show_pos=True, file=sys.stderr) as tracked_rows:
            return [result async for result in process_rows(resources, tracked_rows, covers)]
    finally:
        await resources.engine.dispose()


def _print_report(results: list[RowResult], *, dry_run: bool) -> None:
    for result in results:
        if result.outcome is not Outcome.IMPORTED:
            typer.echo(f"{result.location}: {result.outcome}: {result.message}")
    counts = Counter(result.outcome for result in results)
    summary = ", ".join(f"{counts[outcome]} {outcome}" for outcome in Outcome)
    typer.echo(f"Dry run, nothing was stored: {summary}" if dry_run else summary)
