import re

from dev.settings import SERVER_DIRECTORY


def read_code_blocks(page_name, language):
    text = (SERVER_DIRECTORY.parent / "docs" / page_name).read_text(encoding="utf-8")
    return re.findall(f"```{language}\n(.*?)```", text, re.DOTALL)
