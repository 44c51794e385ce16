from collections.abc import Callable, Sequence
from typing import Any

from sqlalchemy import Row, Select
from sqlalchemy.orm import Bundle


class NullableBundle(Bundle[Any]):
    """A nested group of columns that is None when an outer join left its first column NULL."""

    def create_row_processor(
        self,
        query: Select[*tuple[Any, ...]],
        procs: Sequence[Callable[[Row[*tuple[Any, ...]]], Any]],
        labels: Sequence[str],
    ) -> Callable[[Row[*tuple[Any, ...]]], Any]:
        # `labels` has suffixes when the statement selects other columns of the same names.
        names = self.c.keys()

        def build_value(row: Row[*tuple[Any, ...]]) -> dict[str, Any] | None:
            values = [process(row) for process in procs]
            return None if values[0] is None else dict(zip(names, values, strict=True))

        return build_value
