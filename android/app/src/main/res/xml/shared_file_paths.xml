<!-- view-shot writes to whichever cache has more free space; react-native-share exposes only the internal one. -->
<paths>
    <cache-path name="internal_cache" path="." />
    <external-cache-path name="external_cache" path="." />
</paths>
