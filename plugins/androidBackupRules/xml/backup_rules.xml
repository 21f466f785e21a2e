<?xml version="1.0" encoding="utf-8"?>
<!-- Android 8 and earlier cannot distinguish a transfer from a cloud backup, so the only rule
     names a file that never exists. -->
<full-backup-content>
  <include domain="sharedpref" path="none.xml" />
</full-backup-content>
