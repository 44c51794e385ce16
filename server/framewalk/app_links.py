"""The files by which iOS and Android let the app open this server's links."""

from fastapi import APIRouter
from fastapi.responses import JSONResponse

from framewalk.resources import AppResources

LINK_PATH_PATTERNS = ["/c/*", "/f/*", "/a/*", "/u/*", "/auth/magic"]

router = APIRouter(prefix="/.well-known", include_in_schema=False)


@router.get("/apple-app-site-association")
async def get_apple_app_site_association(resources: AppResources) -> JSONResponse:
    app_id = resources.settings.apple_app_id
    components = [{"/": pattern} for pattern in LINK_PATH_PATTERNS]
    details = [{"appIDs": [app_id], "components": components}] if app_id else []
    return JSONResponse({"applinks": {"details": details}})


@router.get("/assetlinks.json")
async def get_android_asset_links(resources: AppResources) -> JSONResponse:
    """Android takes the paths from the app's manifest."""
    fingerprints = resources.settings.android_certificate_fingerprints
    statement = {
        "relation": ["delegate_permission/common.handle_all_urls"],
        "target": {
            "namespace": "android_app",
            "package_name": resources.settings.android_package_name,
            "sha256_cert_fingerprints": fingerprints,
        },
    }
    return JSONResponse([statement] if fingerprints else [])
