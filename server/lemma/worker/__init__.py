"""The Celery worker's entry.

It is a package because `multiprocessing` imports the main module into each child, unless that
module is a package's `__main__`. Every solver process would otherwise load the whole application.
"""
