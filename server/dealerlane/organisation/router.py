from fastapi import APIRouter

from dealerlane.organisation import department_router, role_router, user_router

router = APIRouter()
router.include_router(user_router.router)
router.include_router(role_router.router)
router.include_router(department_router.router)
