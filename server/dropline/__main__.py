from dropline.cli import cli

cli(prog_name="dropline")
