<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="108" android:viewportHeight="108">
    <group android:scaleX="0.5" android:scaleY="0.5"
        android:translateX="30" android:translateY="30">
        <path android:fillColor="#DDF9FC" android:pathData="M13 81H83A4 4 0 0 1 83 89H13A4 4 0 0 1 13 81Z" />
        <path android:fillColor="#DDF9FC" android:pathData="M22.54 32.46L57.89 67.82A5 5 0 0 1 50.82 74.89L15.46 39.54A5 5 0 0 1 22.54 32.46Z" />
        <path android:fillColor="#DDF9FC" android:pathData="M11.5 76.5Q8 76.5 8.87 73.11L14.75 50.34Q16 45.5 19.54 49.04L42.76 72.26Q47 76.5 41 76.5Z" />
        <path android:fillColor="#F0A500" android:pathData="M38.23 25.77Q40 24 42.5 24L61 24Q66 24 66 29L66 47.5Q66 50 64.23 51.77L57.12 58.88Q55 61 55 58L55 36.5Q55 35 53.5 35L32 35Q29 35 31.12 32.88Z" />
        <path android:fillColor="#F0A500" android:pathData="M50.23 8.77Q52 7 54.5 7L78 7Q83 7 83 12L83 35.5Q83 38 81.23 39.77L74.12 46.88Q72 49 72 46L72 19.5Q72 18 70.5 18L44 18Q41 18 43.12 15.88Z" />
    </group>
</vector>
