<resources>
    <string name="app_name">Placard</string>
    <string name="channel_notices">Case notices</string>
    <string name="channel_silent_notices">Notices that follow another closely</string>
    <string name="channel_connection">Connection for notices</string>
    <string name="push_connection_title">Listening for case notices</string>
</resources>
