# One image for the web server, the workers, beat and the migrations. See docs/deployment.md.
FROM python:3.11-slim AS dependencies
RUN pip install --no-cache-dir 'poetry>=2.2,<3'
WORKDIR /app
COPY pyproject.toml poetry.lock poetry.toml ./
RUN poetry install --only main,s3 --compile --no-cache --no-interaction

FROM python:3.11-slim
RUN useradd --system --uid 1000 lemma && install -d -o lemma /var/lib/lemma
WORKDIR /app
COPY --from=dependencies /app/.venv .venv
COPY gunicorn.conf.py ./
COPY migrations migrations
COPY lemma lemma
ENV PATH=/app/.venv/bin:$PATH PYTHONUNBUFFERED=1 FLASK_APP=lemma.wsgi
RUN python -m compileall -q lemma
USER lemma
EXPOSE 8000
CMD ["gunicorn", "lemma.wsgi:app", "--bind=0.0.0.0:8000"]
