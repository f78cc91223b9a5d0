import hashlib
import secrets


def compute_digest(ciphertext):
    return hashlib.sha256(ciphertext).hexdigest()


def get_error(response):
    return response.status_code, response.json()["code"]


class BackupClient:
    """Calls the API with one random token, as a phone does."""

    def __init__(self, http):
        self.http = http
        self.token = secrets.token_hex(32)
        self.headers = {"Authorization": f"Bearer {self.token}"}

    def create_backup(self):
        return self.http.put("/v1/backup", headers=self.headers)

    def get_backup(self):
        return self.http.get("/v1/backup", headers=self.headers)

    def delete_backup(self):
        return self.http.delete("/v1/backup", headers=self.headers)

    def list_revisions(self):
        return [snapshot["revision"] for snapshot in self.get_backup().json()["snapshots"]]

    def upload_snapshot(self, ciphertext, parent=None, **params):
        """Upload `ciphertext`. `parent` is the ciphertext of the parent snapshot."""
        if_match = {"If-Match": f'"{compute_digest(parent)}"'} if parent else {}
        return self.http.post(
            "/v1/backup/snapshots",
            content=ciphertext,
            headers=self.headers | if_match,
            params=params,
        )

    def upload_chain(self, ciphertexts, parent=None):
        for ciphertext in ciphertexts:
            assert self.upload_snapshot(ciphertext, parent).status_code == 201
            parent = ciphertext

    def download_snapshot(self, revision):
        return self.http.get(f"/v1/backup/snapshots/{revision}", headers=self.headers)
