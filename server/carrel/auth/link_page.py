"""The page that the sign-in mail links to. It is static: only its script sees the code."""

import re
from base64 import b64encode
from hashlib import sha256
from pathlib import Path

LINK_PAGE_HTML = Path(__file__).with_name("link_page.html").read_text(encoding="utf-8")


def get_inline_hash(tag_name: str) -> str:
    """Return the CSP source that allows the page's one inline element named tag_name."""
    [content] = re.findall(f"<{tag_name}>(.*?)</{tag_name}>", LINK_PAGE_HTML, re.DOTALL)
    return f"'sha256-{b64encode(sha256(content.encode()).digest()).decode()}'"


LINK_PAGE_HEADERS = {
    "Content-Security-Policy": (
        f"default-src 'none'; script-src {get_inline_hash('script')}; "
        f"style-src {get_inline_hash('style')}; "
        "base-uri 'none'; form-action 'none'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
}
