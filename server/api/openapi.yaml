openapi: 3.0.3
info:
  title: Capnora API
  version: 1.0.0
  description: >-
    JSON in camelCase. Calendar dates are YYYY-MM-DD, instants are RFC 3339, money is integer cents,
    and errors are RFC 9457 problem documents.
security:
  - accessToken: []
components:
  securitySchemes:
    accessToken: { type: http, scheme: bearer, bearerFormat: JWT }
# `go generate` rewrites the index below from the feature files in this directory.
paths:
  /me: { $ref: 'account.yaml#/paths/~1me' }
  /me/graduation: { $ref: 'account.yaml#/paths/~1me~1graduation' }
  /me/export: { $ref: 'account.yaml#/paths/~1me~1export' }
  /me/export/summary: { $ref: 'account.yaml#/paths/~1me~1export~1summary' }
  /applications: { $ref: 'application.yaml#/paths/~1applications' }
  /files/{id}/application: { $ref: 'application.yaml#/paths/~1files~1{id}~1application' }
  /auth/signup: { $ref: 'auth.yaml#/paths/~1auth~1signup' }
  /auth/code/request: { $ref: 'auth.yaml#/paths/~1auth~1code~1request' }
  /auth/code/verify: { $ref: 'auth.yaml#/paths/~1auth~1code~1verify' }
  /auth/login: { $ref: 'auth.yaml#/paths/~1auth~1login' }
  /auth/refresh: { $ref: 'auth.yaml#/paths/~1auth~1refresh' }
  /auth/logout: { $ref: 'auth.yaml#/paths/~1auth~1logout' }
  /me/password: { $ref: 'auth.yaml#/paths/~1me~1password' }
  /me/identity-code: { $ref: 'auth.yaml#/paths/~1me~1identity-code' }
  /me/email/request: { $ref: 'auth.yaml#/paths/~1me~1email~1request' }
  /me/email/verify: { $ref: 'auth.yaml#/paths/~1me~1email~1verify' }
  /me/sessions: { $ref: 'auth.yaml#/paths/~1me~1sessions' }
  /me/sessions/{id}: { $ref: 'auth.yaml#/paths/~1me~1sessions~1{id}' }
  /career: { $ref: 'career.yaml#/paths/~1career' }
  /resumes: { $ref: 'career.yaml#/paths/~1resumes' }
  /resumes/{id}: { $ref: 'career.yaml#/paths/~1resumes~1{id}' }
  /work-history: { $ref: 'career.yaml#/paths/~1work-history' }
  /work-history/{id}: { $ref: 'career.yaml#/paths/~1work-history~1{id}' }
  /education: { $ref: 'career.yaml#/paths/~1education' }
  /education/{id}: { $ref: 'career.yaml#/paths/~1education~1{id}' }
  /case-logs: { $ref: 'caselog.yaml#/paths/~1case-logs' }
  /case-logs/{id}: { $ref: 'caselog.yaml#/paths/~1case-logs~1{id}' }
  /case-totals: { $ref: 'caselog.yaml#/paths/~1case-totals' }
  /catalog: { $ref: 'catalog.yaml#/paths/~1catalog' }
  /files/{id}/suggestion: { $ref: 'certificate.yaml#/paths/~1files~1{id}~1suggestion' }
  /organizations/{id}/dashboard: { $ref: 'compliance.yaml#/paths/~1organizations~1{id}~1dashboard' }
  /organizations/{id}/roster: { $ref: 'compliance.yaml#/paths/~1organizations~1{id}~1roster' }
  /organizations/{id}/members/{memberId}/compliance: { $ref: 'compliance.yaml#/paths/~1organizations~1{id}~1members~1{memberId}~1compliance' }
  /organizations/{id}/reviews: { $ref: 'compliance.yaml#/paths/~1organizations~1{id}~1reviews' }
  /organizations/{id}/members/{memberId}/reviews/{credentialId}: { $ref: 'compliance.yaml#/paths/~1organizations~1{id}~1members~1{memberId}~1reviews~1{credentialId}' }
  /organizations/{id}/members/{memberId}/packets: { $ref: 'compliance.yaml#/paths/~1organizations~1{id}~1members~1{memberId}~1packets' }
  /organizations/{id}/packets: { $ref: 'compliance.yaml#/paths/~1organizations~1{id}~1packets' }
  /organizations/{id}/packets/{packetId}: { $ref: 'compliance.yaml#/paths/~1organizations~1{id}~1packets~1{packetId}' }
  /memberships/{id}/packets: { $ref: 'compliance.yaml#/paths/~1memberships~1{id}~1packets' }
  /packets/{id}/requirements: { $ref: 'compliance.yaml#/paths/~1packets~1{id}~1requirements' }
  /packets/{id}/fill: { $ref: 'compliance.yaml#/paths/~1packets~1{id}~1fill' }
  /credentials: { $ref: 'credential.yaml#/paths/~1credentials' }
  /credentials/{id}: { $ref: 'credential.yaml#/paths/~1credentials~1{id}' }
  /credentials/{id}/versions: { $ref: 'credential.yaml#/paths/~1credentials~1{id}~1versions' }
  /files: { $ref: 'document.yaml#/paths/~1files' }
  /files/{id}: { $ref: 'document.yaml#/paths/~1files~1{id}' }
  /files/{id}/references: { $ref: 'document.yaml#/paths/~1files~1{id}~1references' }
  /files/{id}/thumbnail: { $ref: 'document.yaml#/paths/~1files~1{id}~1thumbnail' }
  /files/{id}/pages/{pageNumber}: { $ref: 'document.yaml#/paths/~1files~1{id}~1pages~1{pageNumber}' }
  /files/{id}/unlock: { $ref: 'document.yaml#/paths/~1files~1{id}~1unlock' }
  /expenses: { $ref: 'expense.yaml#/paths/~1expenses' }
  /expenses/{id}: { $ref: 'expense.yaml#/paths/~1expenses~1{id}' }
  /healthz: { $ref: 'health.yaml#/paths/~1healthz' }
  /readyz: { $ref: 'health.yaml#/paths/~1readyz' }
  /milestones: { $ref: 'milestone.yaml#/paths/~1milestones' }
  /milestones/{id}: { $ref: 'milestone.yaml#/paths/~1milestones~1{id}' }
  /notifications: { $ref: 'notification.yaml#/paths/~1notifications' }
  /notifications/unread-count: { $ref: 'notification.yaml#/paths/~1notifications~1unread-count' }
  /notifications/read: { $ref: 'notification.yaml#/paths/~1notifications~1read' }
  /notifications/{id}/read: { $ref: 'notification.yaml#/paths/~1notifications~1{id}~1read' }
  /me/notification-settings: { $ref: 'notification.yaml#/paths/~1me~1notification-settings' }
  /me/push-device: { $ref: 'notification.yaml#/paths/~1me~1push-device' }
  /memberships: { $ref: 'organization.yaml#/paths/~1memberships' }
  /memberships/{id}: { $ref: 'organization.yaml#/paths/~1memberships~1{id}' }
  /memberships/{id}/accept: { $ref: 'organization.yaml#/paths/~1memberships~1{id}~1accept' }
  /organizations/{id}: { $ref: 'organization.yaml#/paths/~1organizations~1{id}' }
  /organizations/{id}/owner: { $ref: 'organization.yaml#/paths/~1organizations~1{id}~1owner' }
  /organizations/{id}/invitations: { $ref: 'organization.yaml#/paths/~1organizations~1{id}~1invitations' }
  /organizations/{id}/members: { $ref: 'organization.yaml#/paths/~1organizations~1{id}~1members' }
  /organizations/{id}/members/{memberId}: { $ref: 'organization.yaml#/paths/~1organizations~1{id}~1members~1{memberId}' }
  /organizations/{id}/members/{memberId}/resend: { $ref: 'organization.yaml#/paths/~1organizations~1{id}~1members~1{memberId}~1resend' }
  /organizations/{id}/facilities: { $ref: 'organization.yaml#/paths/~1organizations~1{id}~1facilities' }
  /organizations/{id}/facilities/{facilityId}: { $ref: 'organization.yaml#/paths/~1organizations~1{id}~1facilities~1{facilityId}' }
  /packets: { $ref: 'packet.yaml#/paths/~1packets' }
  /packets/{id}: { $ref: 'packet.yaml#/paths/~1packets~1{id}' }
  /packets/{id}/contents: { $ref: 'packet.yaml#/paths/~1packets~1{id}~1contents' }
  /packets/{id}/pages/{pageNumber}: { $ref: 'packet.yaml#/paths/~1packets~1{id}~1pages~1{pageNumber}' }
  /packets/{id}/pdf: { $ref: 'packet.yaml#/paths/~1packets~1{id}~1pdf' }
  /reminders: { $ref: 'reminder.yaml#/paths/~1reminders' }
  /me/reminder-settings: { $ref: 'reminder.yaml#/paths/~1me~1reminder-settings' }
  /organizations/{id}/expirations: { $ref: 'report.yaml#/paths/~1organizations~1{id}~1expirations' }
  /organizations/{id}/activity: { $ref: 'report.yaml#/paths/~1organizations~1{id}~1activity' }
  /memberships/{id}/activity: { $ref: 'report.yaml#/paths/~1memberships~1{id}~1activity' }
  /organizations/{id}/reports/compliance.csv: { $ref: 'report.yaml#/paths/~1organizations~1{id}~1reports~1compliance.csv' }
  /organizations/{id}/reports/expirations.csv: { $ref: 'report.yaml#/paths/~1organizations~1{id}~1reports~1expirations.csv' }
  /organizations/{id}/reports/activity.csv: { $ref: 'report.yaml#/paths/~1organizations~1{id}~1reports~1activity.csv' }
  /requirements: { $ref: 'requirement.yaml#/paths/~1requirements' }
  /memberships/{id}/selections/{itemId}: { $ref: 'requirement.yaml#/paths/~1memberships~1{id}~1selections~1{itemId}' }
  /organizations/{id}/requirement-sets: { $ref: 'requirement.yaml#/paths/~1organizations~1{id}~1requirement-sets' }
  /organizations/{id}/requirement-sets/{setId}: { $ref: 'requirement.yaml#/paths/~1organizations~1{id}~1requirement-sets~1{setId}' }
  /organizations/{id}/checklists: { $ref: 'requirement.yaml#/paths/~1organizations~1{id}~1checklists' }
  /organizations/{id}/checklists/{checklistId}: { $ref: 'requirement.yaml#/paths/~1organizations~1{id}~1checklists~1{checklistId}' }
  /organizations/{id}/members/{memberId}/waivers/{itemId}: { $ref: 'requirement.yaml#/paths/~1organizations~1{id}~1members~1{memberId}~1waivers~1{itemId}' }
  /packets/{id}/share-links: { $ref: 'sharelink.yaml#/paths/~1packets~1{id}~1share-links' }
  /share-links/{id}: { $ref: 'sharelink.yaml#/paths/~1share-links~1{id}' }
  /share-links/{id}/events: { $ref: 'sharelink.yaml#/paths/~1share-links~1{id}~1events' }
  /share/{token}: { $ref: 'sharelink.yaml#/paths/~1share~1{token}' }
  /share/{token}/packet.pdf: { $ref: 'sharelink.yaml#/paths/~1share~1{token}~1packet.pdf' }
  /share/{token}/packet.zip: { $ref: 'sharelink.yaml#/paths/~1share~1{token}~1packet.zip' }
  /share/{token}/items/{id}: { $ref: 'sharelink.yaml#/paths/~1share~1{token}~1items~1{id}' }
  /fonts/{name}: { $ref: 'sharelink.yaml#/paths/~1fonts~1{name}' }
  /target-sets: { $ref: 'target.yaml#/paths/~1target-sets' }
  /target-sets/{id}: { $ref: 'target.yaml#/paths/~1target-sets~1{id}' }
  /organizations/{id}/files: { $ref: 'vault.yaml#/paths/~1organizations~1{id}~1files' }
  /organizations/{id}/files/{fileId}: { $ref: 'vault.yaml#/paths/~1organizations~1{id}~1files~1{fileId}' }
  /organizations/{id}/files/{fileId}/download: { $ref: 'vault.yaml#/paths/~1organizations~1{id}~1files~1{fileId}~1download' }
  /organizations/{id}/files/{fileId}/thumbnail: { $ref: 'vault.yaml#/paths/~1organizations~1{id}~1files~1{fileId}~1thumbnail' }
  /organizations/{id}/files/{fileId}/pages/{pageNumber}: { $ref: 'vault.yaml#/paths/~1organizations~1{id}~1files~1{fileId}~1pages~1{pageNumber}' }
  /organizations/{id}/members/{memberId}/files: { $ref: 'vault.yaml#/paths/~1organizations~1{id}~1members~1{memberId}~1files' }
