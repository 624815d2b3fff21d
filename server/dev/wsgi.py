"""The development entry: the production app, with the stand-ins added."""

import email_validator
from flask_cors import CORS

from dev import checkout, identity_provider, logins, mail_server
from dev.settings import create_development_settings
from lemma.app import create_app

# Accepts addresses in the reserved `.test` domain.
email_validator.TEST_ENVIRONMENT = True

app = create_app(create_development_settings())
for stand_in in (checkout, identity_provider, logins, mail_server):
    app.register_blueprint(stand_in.blueprint)
# The browser preview runs on another port than the API.
CORS(app, origins=[r"http://(127\.0\.0\.1|localhost):\d+$"], max_age=3600)
