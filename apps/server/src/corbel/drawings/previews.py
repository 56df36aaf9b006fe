from corbel.context import AppContext


async def render_pending_previews(context: AppContext) -> None:
    """Render the previews that are still missing."""
