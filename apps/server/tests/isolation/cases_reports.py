PROJECT_PATHS = ["reports/snags", "reports/approvals", "reports/fees", "reports/handover", "export"]


def target_visit(owner, project, caller):
    return {"url": f"/visits/{owner.create_visit(project)['id']}/report"}


def build_project_case(path):
    def target_project(owner, project, caller):
        return {"url": f"/projects/{project['id']}/{path}"}

    return f"GET /projects/{{project_id}}/{path}", target_project


CASES = [("GET /visits/{visit_id}/report", target_visit), *map(build_project_case, PROJECT_PATHS)]

UNSCOPED_ROUTES = []
