import gzip
import zipfile

import osmium
import pytest
from osmium.osm import mutable

from dropline.geo.importing import service
from dropline.geo.importing.records import AddressFileError

CSV_HEADER = "LON,LAT,NUMBER,STREET\n"
CSV_TEXT = f"{CSV_HEADER}-56.187,-34.904,1325,Colonia\n-56.186,-34.9038,1401,Colonia\n"


def build_geonames_row(name, feature_class, feature_code):
    columns = ["1", name, name, "", "-34.88", "-56.1", feature_class, feature_code, "UY"]
    return "\t".join(columns + [""] * 10) + "\n"


def describe_results(results):
    return [(result["title"], result["precision"]) for result in results]


@pytest.fixture
def osm_path(tmp_path):
    corners = [(-56.101, -34.881), (-56.099, -34.881), (-56.099, -34.879), (-56.101, -34.879)]
    door_tags = {"addr:street": "Rivera", "addr:housenumber": "10;12"}
    path = tmp_path / "city.osm.pbf"
    with osmium.SimpleWriter(path) as writer:
        for node_id, location in enumerate(corners, start=1):
            writer.add_node(mutable.Node(id=node_id, location=location))
        writer.add_node(mutable.Node(id=5, location=(-56.11, -34.89), tags=door_tags))
        suburb_tags = {"place": "suburb", "name": "Malvín"}
        writer.add_node(mutable.Node(id=6, location=(-56.1, -34.89), tags=suburb_tags))

        building_tags = {"addr:street": "Rivera", "addr:housenumber": "20", "building": "yes"}
        writer.add_way(mutable.Way(id=1, nodes=[1, 2, 3, 4, 1], tags=building_tags))
        street_tags = {"highway": "residential", "name": "Mataojo"}
        writer.add_way(mutable.Way(id=2, nodes=[1, 2, 99], tags=street_tags))
        writer.add_way(mutable.Way(id=3, nodes=[1, 2, 3, 4, 1]))
        campus_tags = {"type": "multipolygon", "addr:street": "Rivera", "addr:housenumber": "30"}
        writer.add_relation(mutable.Relation(id=1, members=[("w", 3, "outer")], tags=campus_tags))
    return path


async def test_repeated_import_adds_nothing(import_csv):
    first_summary = await import_csv(CSV_TEXT)
    second_summary = await import_csv(CSV_TEXT)

    assert (first_summary.added_house_count, first_summary.added_place_count) == (2, 1)
    assert (second_summary.added_house_count, second_summary.added_place_count) == (0, 0)


async def test_gzip_file_is_imported(import_file, tmp_path):
    path = tmp_path / "addresses.csv.gz"
    path.write_bytes(gzip.compress(CSV_TEXT.encode()))

    assert (await import_file(path)).added_house_count == 2


async def test_untidy_header_and_spaces_are_cleaned(import_csv, search):
    await import_csv("\ufefflon, lat, number, street,x\n-56.1,-34.9, 7 ,Los    Aromos ,,,,\n")

    assert (await search("aromos 7"))[0]["title"] == "Los Aromos 7"


@pytest.mark.parametrize(
    "row", ["x,-34.9,1,A", "-56.1,nan,1,A", "-56.1,95,1,A", "0,0,1,A", "-56.1,-34.9,1,", "-56.1"]
)
async def test_row_without_a_position_or_street_is_skipped(import_csv, row):
    summary = await import_csv(f"{CSV_TEXT}{row}\n")

    assert (summary.added_house_count, summary.skipped_count) == (2, 1)


async def test_row_without_a_number_adds_only_its_street(import_csv, search):
    await import_csv(f"{CSV_HEADER}-56.1,-34.9,S/N,Los Aromos\n")

    assert describe_results(await search("aromos")) == [("Los Aromos", "street")]


async def test_progress_is_reported_after_each_batch(import_file, tmp_path, monkeypatch):
    monkeypatch.setattr(service, "BATCH_SIZE", 1)
    path = tmp_path / "addresses.csv"
    path.write_text(CSV_TEXT)
    record_counts = []

    await import_file(path, lambda summary: record_counts.append(summary.record_count))

    assert record_counts == [1, 2]


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (b"name,phone\nAna,099\n", "is not an OpenAddresses CSV"),
        (b"", "is not an OpenAddresses CSV"),
        (gzip.compress(CSV_TEXT.encode())[:-12], "cannot be read"),
        (b"\x00\x00\x00\x0d\x0a\x09OSMHeader\x18\x7f", "cannot be read"),
        (f"{CSV_HEADER}1,2,3,España\n".encode("latin-1"), "cannot be read"),
    ],
    ids=["other columns", "empty", "truncated gzip", "truncated PBF", "not UTF-8"],
)
async def test_unusable_file_is_refused_by_name(import_file, tmp_path, content, expected_message):
    path = tmp_path / "data.bin"
    path.write_bytes(content)

    with pytest.raises(AddressFileError, match=f"data.bin {expected_message}"):
        await import_file(path)


async def test_geonames_archive_adds_inhabited_places(import_file, search, tmp_path):
    path = tmp_path / "UY.zip"
    with zipfile.ZipFile(path, "w") as archive:
        archive.writestr("readme.txt", "Readme for GeoNames Gazetteer extract files")
        archive.writestr(
            "UY.txt",
            build_geonames_row("Malvín Norte", "P", "PPLX")
            + build_geonames_row("Malvín Viejo", "P", "PPLQ")
            + build_geonames_row("Arroyo Malvín", "H", "STM"),
        )

    await import_file(path)

    assert describe_results(await search("malvin")) == [("Malvín Norte", "area")]


@pytest.mark.parametrize(("text", "expected_title"), [("malvin", "Malvín"), ("11400", "11400")])
async def test_geonames_postal_file_adds_places_and_postcodes(
    import_file, search, tmp_path, text, expected_title
):
    path = tmp_path / "UY.txt"
    path.write_text("UY\t11400\tMalvín\tMontevideo\t10\t\t\t\t\t-34.89\t-56.1\t4\n", "utf-8")

    await import_file(path)

    assert describe_results(await search(text)) == [(expected_title, "area")]


@pytest.mark.parametrize(
    ("text", "expected_precision", "expected_position"),
    [
        pytest.param("Rivera 12", "address", (-34.89, -56.11), id="one of a node's numbers"),
        pytest.param("Rivera 20", "address", (-34.88, -56.1), id="building"),
        pytest.param("Rivera 30", "address", (-34.88, -56.1), id="multipolygon"),
        pytest.param("Mataojo", "street", (-34.881, -56.099), id="street cut by the extract"),
        pytest.param("Malvín", "area", (-34.89, -56.1), id="suburb"),
    ],
)
async def test_osm_extract_is_imported(
    import_file, search, osm_path, text, expected_precision, expected_position
):
    await import_file(osm_path)

    first_result = (await search(text))[0]

    assert (first_result["title"], first_result["precision"]) == (text, expected_precision)
    assert (first_result["lat"], first_result["lng"]) == pytest.approx(expected_position)
