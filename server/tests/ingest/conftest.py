import os

collect_ignore = [] if os.environ.get("CORPUS_DIRECTORY") else ["test_corpus.py"]
