import csv
import io
from datetime import datetime
from decimal import Decimal
from zoneinfo import ZoneInfo

import pytest

from dropline.core.csv_export import format_csv_rows


def write_and_read_cell(cell):
    return next(csv.reader(io.StringIO(format_csv_rows([[cell]]))))[0]


@pytest.mark.parametrize(
    "text", ["=1+1", "+59899555014", "-2+3", "@SUM(A1)", "099555014", "598995550140", "1-2", "3E5"]
)
def test_text_that_excel_would_convert_gets_a_tab_prefix(text):
    assert write_and_read_cell(text) == f"\t{text}"


@pytest.mark.parametrize("text", ["Lucía Núñez", "18 de Julio 1234", "1001", 'a "b",\nc', ""])
def test_other_text_is_unchanged(text):
    assert write_and_read_cell(text) == text


def test_amounts_are_unquoted_numbers():
    assert format_csv_rows([[Decimal("-19.90"), 3]]) == "-19.90,3\r\n"


def test_a_datetime_is_written_as_its_wall_clock_time():
    timestamp = datetime(2027, 3, 10, 0, 10, 5, 123, tzinfo=ZoneInfo("Asia/Kolkata"))

    assert write_and_read_cell(timestamp) == "2027-03-10 00:10:05"
