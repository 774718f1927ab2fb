rules_version = '2';

// Everything not listed here is denied, including every client delete and collection-group query.
// The numeric limits repeat constants/limits.ts; tests/rules checks that the two agree.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    // Only changed fields are validated, so fields and values from another client block nothing.
    function getChangedFields() {
      return request.resource.data.diff(resource == null ? {} : resource.data).affectedKeys();
    }

    function getStoredList(field) {
      return resource != null && resource.data.get(field, null) is list ? resource.data[field] : [];
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isRequiredText(value, maxLength) {
      return isText(value, maxLength) && value.trim() != '';
    }

    function isId(value) {
      return value.matches('[A-Za-z0-9_-]{1,128}');
    }

    // The bounds also exclude NaN and the infinities.
    function isBoundedNumber(value, bound) {
      return value is number && value >= -bound && value <= bound;
    }

    match /users/{userId} {
      allow get: if isUser(userId);
      allow update: if isUser(userId)
        && getChangedFields().hasOnly(['displayName'])
        && isRequiredText(request.resource.data.displayName, 60);

      match /cursors/{queueId} {
        allow read: if isUser(userId);
        allow create, update: if isUser(userId)
          && getChangedFields().hasOnly(['sequence', 'expectedMaxSequence', 'updatedAt'])
          && request.resource.data.sequence is int
          && request.resource.data.updatedAt == request.time
          && meetsCursorPrecondition(request.resource.data);

        // Refuses the replay of a commit that did not read the cursor.
        function meetsCursorPrecondition(data) {
          return !('expectedMaxSequence' in data) || (data.expectedMaxSequence is int
            && (resource == null || resource.data.sequence <= data.expectedMaxSequence));
        }
      }
    }

    match /subscriptions/{userId} {
      allow get: if isUser(userId);
    }

    match /maps/{mapId} {
      function getRecordPath(collection, id) {
        return /databases/$(database)/documents/maps/$(mapId)/$(collection)/$(id);
      }

      function hasRole(userId, roles) {
        let member = get(getRecordPath('members', userId)).data;
        return member.status == 'active' && member.role in roles;
      }

      function isMember() {
        return request.auth != null && hasRole(request.auth.uid, ['owner', 'editor', 'viewer']);
      }

      function isOwner() {
        return request.auth != null && hasRole(request.auth.uid, ['owner']);
      }

      // The one delegation: the editors whom the owner named also write the map's content.
      function canEditContent() {
        return request.auth != null && hasRole(request.auth.uid, ['owner', 'editor']);
      }

      // Validates the fields that all content records share. Besides those, only `writableFields` may change.
      function isValidRecord(data, changed, writableFields) {
        return data.updatedBy == request.auth.uid
          && data.updatedAt == request.time
          && changed.hasOnly(writableFields.concat(['mapId', 'deleted', 'updatedBy', 'updatedAt']))
          && (!('mapId' in changed) || data.mapId == mapId)
          && (!('deleted' in changed) || data.deleted is bool);
      }

      // Applies to a new record. An existing one cannot lose a field, because that counts as a change.
      function hasRequiredFields(fields) {
        return resource != null || request.resource.data.keys().hasAll(fields.concat(['mapId', 'deleted']));
      }

      allow read: if request.auth != null && request.auth.uid in resource.data.memberIds;
      allow update: if isOwner() && isValidMapUpdate(request.resource.data, getChangedFields());

      function isValidMapUpdate(data, changed) {
        return changed.hasOnly(['title', 'themeId'])
          && (!('title' in changed) || isRequiredText(data.title, 120))
          && (!('themeId' in changed) || isRequiredText(data.themeId, 100));
      }

      match /members/{userId} {
        allow get: if isUser(userId);
        allow read: if isMember();
      }

      match /invites/{invitationId} {
        allow read: if isOwner();
      }

      match /presence/{userId} {
        allow read: if isMember();
        allow create, update: if isUser(userId) && isMember() && isValidPresence(request.resource.data);

        function isValidPresence(data) {
          return getChangedFields().hasOnly(['mapId', 'userId', 'selectedTopicId', 'lastSeen'])
            && data.mapId == mapId
            && data.userId == userId
            && data.lastSeen == request.time
            && (data.selectedTopicId == null || isId(data.selectedTopicId));
        }
      }

      match /topics/{topicId} {
        allow read: if isMember();
        allow create, update: if canEditContent()
          && hasRequiredFields(['parentId', 'order', 'text'])
          && isValidTopic(request.resource.data, getChangedFields());

        function isValidTopic(data, changed) {
          return isValidRecord(data, changed, [
              'parentId', 'order', 'x', 'y', 'side', 'collapsed', 'slideOrder',
              'icon', 'shape', 'fillColor', 'textColor', 'text', 'note', 'links', 'attachmentIds', 'precondition'
            ])
            && (!('precondition' in changed) || meetsTopicPrecondition(data.precondition))
            && hasValidPosition(data, changed)
            && hasValidStyle(data, changed)
            && (topicId != 'root' || !('deleted' in changed) || !data.deleted)
            && (!('text' in changed) || isText(data.text, 500))
            && (!('note' in changed) || isText(data.note, 100000))
            && (!('links' in changed) || areValidLinks(data.links, getStoredList('links')))
            && (!('attachmentIds' in changed)
              || areValidAttachmentIds(data.attachmentIds, getStoredList('attachmentIds')));
        }

        // Refuses a rename that did not read the topic, if a teammate has renamed or deleted it meanwhile.
        // Each commit has a new salt, so its precondition always counts as changed.
        function meetsTopicPrecondition(precondition) {
          return precondition.size() == 2
            && isId(precondition.salt)
            && precondition.textHash == hashing.sha256(precondition.salt + resource.data.text).toHexString().lower()
            && !resource.data.deleted;
        }

        function hasValidPosition(data, changed) {
          return (!('parentId' in changed) || isValidParentId(data.parentId))
            && (!('order' in changed) || isBoundedNumber(data.order, 9007199254740991))
            && (!('x' in changed) || isBoundedNumber(data.x, 1000000))
            && (!('y' in changed) || isBoundedNumber(data.y, 1000000))
            && (!('side' in changed) || data.side in [null, 'left', 'right'])
            && (!('collapsed' in changed) || data.collapsed is bool)
            && (!('slideOrder' in changed) || data.slideOrder == null || data.slideOrder is int);
        }

        function isValidParentId(parentId) {
          return topicId == 'root' ? parentId == null : isId(parentId) && parentId != topicId;
        }

        // Icons and shapes are not enumerated: undo writes back values that only another client knows.
        function hasValidStyle(data, changed) {
          return (!('icon' in changed) || data.icon == null || isText(data.icon, 100))
            && (!('shape' in changed) || data.shape == null || isText(data.shape, 100))
            && (!('fillColor' in changed) || isColor(data.fillColor))
            && (!('textColor' in changed) || isColor(data.textColor));
        }

        function isColor(value) {
          return value == null || value.matches('#[0-9A-Fa-f]{6}');
        }

        function areValidLinks(links, storedLinks) {
          return links is list
            && (links.size() <= 10 || links.size() < storedLinks.size())
            && areSafeLinks(links.removeAll(storedLinks));
        }

        // The rules language has no loops.
        function areSafeLinks(links) {
          let count = links.size();
          return count == 0 || (count <= 10 && isSafeLink(links[0])
            && (count <= 1 || isSafeLink(links[1])) && (count <= 2 || isSafeLink(links[2]))
            && (count <= 3 || isSafeLink(links[3])) && (count <= 4 || isSafeLink(links[4]))
            && (count <= 5 || isSafeLink(links[5])) && (count <= 6 || isSafeLink(links[6]))
            && (count <= 7 || isSafeLink(links[7])) && (count <= 8 || isSafeLink(links[8]))
            && (count <= 9 || isSafeLink(links[9])));
        }

        function isSafeLink(link) {
          return link.size() <= 2048 && link.matches('(?i)(https?://|mailto:|tel:)[^ [:cntrl:]]+');
        }

        // Every live attachment is in this list, so the list's size limits the files of a topic.
        // An id leaves only once its attachment is deleted, which takes one look-up per write.
        function areValidAttachmentIds(ids, storedIds) {
          let removedIds = storedIds.removeAll(ids);
          return ids is list
            && (ids.size() <= 20 || ids.size() < storedIds.size())
            && (ids.size() == 0 || areIds(ids))
            && (removedIds.size() == 0 || (removedIds.size() == 1 && !isLiveAttachment(removedIds[0])));
        }

        function areIds(values) {
          let joined = values.join('/');
          return joined.matches('([A-Za-z0-9_-]{1,128}(/|$))+') && joined.split('/') == values;
        }

        function isLiveAttachment(attachmentId) {
          let attachmentPath = getRecordPath('attachments', attachmentId);
          return existsAfter(attachmentPath) && !getAfter(attachmentPath).data.deleted;
        }
      }

      match /tasks/{topicId} {
        allow read: if isMember();
        allow create, update: if canEditContent()
          && hasRequiredFields(['topicId', 'done', 'priority'])
          && isValidTask(request.resource.data, getChangedFields());

        function isValidTask(data, changed) {
          return isValidRecord(data, changed, ['topicId', 'done', 'dueDate', 'assigneeId', 'priority'])
            && (!('topicId' in changed) || data.topicId == topicId)
            && (!('done' in changed) || data.done is bool)
            && (!('priority' in changed) || data.priority in [1, 2, 3])
            && (!('dueDate' in changed) || data.dueDate == null
              || data.dueDate.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])'))
            && (!('assigneeId' in changed) || data.assigneeId == null
              || (isId(data.assigneeId) && hasRole(data.assigneeId, ['owner', 'editor'])));
        }
      }

      match /connections/{connectionId} {
        allow read: if isMember();
        allow create, update: if canEditContent()
          && hasRequiredFields(['fromTopicId', 'toTopicId'])
          && isValidConnection(request.resource.data, getChangedFields());

        // A pair has one id and a live connection keeps its ends, so neither direction can be added twice.
        function isValidConnection(data, changed) {
          return isValidRecord(data, changed, ['fromTopicId', 'toTopicId', 'label'])
            && (!('label' in changed) || isText(data.label, 60))
            && (!changed.hasAny(['fromTopicId', 'toTopicId'])
              || ((resource == null || resource.data.deleted) && areValidEnds(data.fromTopicId, data.toTopicId)));
        }

        function areValidEnds(fromId, toId) {
          return isId(fromId) && isId(toId) && fromId != toId
            && connectionId == (fromId < toId ? fromId + '_' + toId : toId + '_' + fromId);
        }
      }

      match /attachments/{attachmentId} {
        allow read: if isMember();
        allow create: if canEditContent() && isValidNewAttachment(request.resource.data, getChangedFields());
        allow update: if canEditContent() && isValidAttachmentUpdate(request.resource.data, getChangedFields());

        function isValidNewAttachment(data, changed) {
          let fields = ['topicId', 'fileName', 'mime', 'sizeBytes', 'storagePath', 'status', 'uploaderId'];
          return hasRequiredFields(fields)
            && isValidRecord(data, changed, fields)
            && isUser(data.uploaderId)
            && isId(attachmentId)
            && data.storagePath == 'maps/' + mapId + '/attachments/' + attachmentId
            && isId(data.topicId)
            && isText(data.fileName, 255)
            && isText(data.mime, 255)
            && data.sizeBytes is int && data.sizeBytes >= 0 && data.sizeBytes <= 10485760
            && hasValidState(data, changed);
        }

        function isValidAttachmentUpdate(data, changed) {
          return isValidRecord(data, changed, isUser(resource.data.get('uploaderId', null)) ? ['status'] : [])
            && hasValidState(data, changed);
        }

        function hasValidState(data, changed) {
          return (!('status' in changed) || data.status in ['pending', 'uploading', 'ready', 'failed'])
            && (!('deleted' in changed) || data.deleted
              || attachmentId in getAfter(getRecordPath('topics', data.topicId)).data.attachmentIds);
        }
      }

      match /recovered/{recoveredId} {
        allow read: if canEditContent();
        allow create: if canEditContent() && isValidRecoveredText(request.resource.data);
        allow update: if canEditContent() && isValidRecord(request.resource.data, getChangedFields(), []);

        function isValidRecoveredText(data) {
          let fields = ['topicId', 'field', 'value'];
          return hasRequiredFields(fields)
            && isValidRecord(data, getChangedFields(), fields)
            && isId(data.topicId)
            && data.field in ['text', 'note']
            && isText(data.value, 100000);
        }
      }
    }
  }
}
