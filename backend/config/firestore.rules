rules_version = '2';

// Whatever is not matched here is closed to clients, and goes through the functions.
service cloud.firestore {
  match /databases/{database}/documents {
    match /members/{uid} {
      function isOwner() {
        return request.auth != null && request.auth.uid == uid;
      }

      function setsOnlyName(fields) {
        let name = request.resource.data.displayName;
        return fields.hasOnly(['displayName'])
          && name is string && name.trim().size() >= 2 && name.size() <= 40;
      }

      allow get: if isOwner();
      allow create: if isOwner() && setsOnlyName(request.resource.data.keys());
      allow update: if isOwner()
        && setsOnlyName(request.resource.data.diff(resource.data).affectedKeys());
    }
  }
}
