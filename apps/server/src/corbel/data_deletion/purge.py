from corbel.context import AppContext


async def purge_deleted_studios(context: AppContext) -> None:
    """Remove every row and file of each studio whose owner asked for its deletion."""
