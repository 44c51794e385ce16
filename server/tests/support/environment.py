from tests.support.servers import TIMEOUT_S

JWT_SECRET = "4kq9-Zx27-uV0b-Hn58-test-Wd31-mR6c"
PUBLIC_URL = "https://framewalk.test"


def build_production_environment(database_url, media_directory):
    return {
        "DATABASE_URL": database_url,
        "DATABASE_TIMEOUT_S": str(TIMEOUT_S),
        "JWT_SECRET": JWT_SECRET,
        "MAIL_FROM": "Framewalk <no-reply@example.com>",
        "MEDIA_DIRECTORY": str(media_directory),
        "PUBLIC_URL": PUBLIC_URL,
        "SMTP_HOST": "smtp.invalid",
    }
