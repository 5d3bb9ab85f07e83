"""Code that runs in the parser subprocess.

It imports neither FastAPI nor SQLAlchemy, because every upload pays for the start-up.
"""
