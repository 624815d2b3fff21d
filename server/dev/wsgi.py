"""The development entry: the production app, with the stand-ins added."""

from flask_cors import CORS

from dev.settings import create_development_settings
from lemma.app import create_app

app = create_app(create_development_settings())
# The browser preview runs on another port than the API.
CORS(app, origins=[r"http://(127\.0\.0\.1|localhost):\d+$"], max_age=3600)
