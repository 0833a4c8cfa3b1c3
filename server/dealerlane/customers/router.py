from dealerlane.core.routing import create_router

router = create_router("customers")
