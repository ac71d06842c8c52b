from fastapi import APIRouter

import dropline.audit.models
import dropline.locations.models
import dropline.members.models
import dropline.partners.service  # noqa: F401

router = APIRouter()
