// The drawing's record comes in the same commit, so nobody passes off another's drawing as theirs.
function isSignedBy(receipt) {
  let drawing = getAfter(/databases/$(database)/documents/files/$(receipt.signatureId)).data;
  return drawing.memberId == receipt.memberId
    && drawing.type == 'svg'
    && drawing.parentType == 'receipts'
    && drawing.parentId == request.resource.id;
}

// Any published version will do: what was signed offline counts for the version that was read.
function mayAcknowledgeDocument(receipt) {
  let terms = stored('documents', receipt.subjectId).terms[receipt.version - 1];
  return readsOwn(receipt.orgId, DOCUMENTS())
    && receipt.version >= 1
    && receipt.contentHash == terms.contentHash
    && (terms.requiresSignature ? isSignedBy(receipt) : receipt.signatureId == null);
}

match /documents/{id} {
  allow read: if readsOwn(resource.data.orgId, DOCUMENTS());
}
match /editions/{id} {
  allow read: if readsOwn(resource.data.orgId, DOCUMENTS());
}
