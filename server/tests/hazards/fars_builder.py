"""Builds FARS accident files."""

FARS_ROW = {
    "YEAR": 2020,
    "LATITUDE": 37.5,
    "LONGITUD": -121.5,
    "TWAY_ID": "I-580",
    "FUNC_SYS": 3,
    "RUR_URB": 2,
    "RELJCT2": 1,
    "HARM_EV": 12,
    "MAN_COLL": 6,
    "REL_ROAD": 1,
}


def build_fars_csv(*row_overrides):
    rows = [
        {"ST_CASE": 60001 + index} | FARS_ROW | overrides
        for index, overrides in enumerate(row_overrides)
    ]
    lines = [",".join(rows[0]), *(",".join(map(str, row.values())) for row in rows)]
    return "\n".join(lines) + "\n"


THREE_CRASHES = build_fars_csv({}, {}, {})
