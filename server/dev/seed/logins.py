from dev.routes import Login
from dev.seed.content import TRAVELLERS

PASSWORD = "walk-the-world"

LOGINS = [
    Login(email=f"{handle}@framewalk.test", password=PASSWORD, handle=handle, role=traveller.role)
    for handle, traveller in TRAVELLERS.items()
]
# The accounts that `npm run dev` prints and the preview offers. The others sign in alike.
FEATURED_LOGINS = [login for login in LOGINS if login.handle in ("wanderer", "atlas", "moderator")]
