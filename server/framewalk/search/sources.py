from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import SQLColumnExpression

from framewalk.adventures.models import PUBLIC_ADVENTURE_PREDICATE, Adventure
from framewalk.collections.models import PUBLIC_COLLECTION_PREDICATE, Collection
from framewalk.framies.models import VISIBLE_FRAMIE_PREDICATE, Framie
from framewalk.users.models import HAS_PROFILE, USER_SEARCH_DOCUMENT, User


@dataclass(frozen=True)
class SearchSource:
    """A table that has the indexes of `build_search_indexes` for `predicate` and `document`."""

    id_column: SQLColumnExpression[UUID]
    author_id_column: SQLColumnExpression[Any]
    key_columns: tuple[SQLColumnExpression[Any], ...]
    predicate: str
    document: str = "search_text"


USERS = SearchSource(
    id_column=User.id,
    author_id_column=User.id,
    key_columns=(User.handle, User.search_text),
    predicate=HAS_PROFILE,
    document=USER_SEARCH_DOCUMENT,
)
ADVENTURES = SearchSource(
    id_column=Adventure.id,
    author_id_column=Adventure.owner_id,
    key_columns=(Adventure.search_text,),
    predicate=PUBLIC_ADVENTURE_PREDICATE,
)
COLLECTIONS = SearchSource(
    id_column=Collection.id,
    author_id_column=Collection.owner_id,
    key_columns=(Collection.search_text,),
    predicate=PUBLIC_COLLECTION_PREDICATE,
)
FRAMIES = SearchSource(
    id_column=Framie.id,
    author_id_column=Framie.creator_id,
    key_columns=(Framie.search_text,),
    predicate=VISIBLE_FRAMIE_PREDICATE,
)
