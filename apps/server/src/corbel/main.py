"""Production entry: `uvicorn corbel.main:app`."""

from corbel.app import create_app
from corbel.mail.mailer import SmtpMailer
from corbel.settings import Settings, load_settings

settings = load_settings(Settings)
app = create_app(settings, SmtpMailer(settings))
