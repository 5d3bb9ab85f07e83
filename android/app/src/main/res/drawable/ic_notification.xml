<!-- The paths of src/assets/logo.svg in one colour. src/services/notifications.js refers to this file by name. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="52"
    android:viewportHeight="52">
    <group
        android:translateX="2"
        android:translateY="2">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M8 2.6Q16 0.8 23 5V26Q16 21.8 8 23.6ZM40 2.6Q32 0.8 25 5V26Q32 21.8 40 23.6Z" />
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M6 29H42A5 5 0 0 1 47 34V41A5 5 0 0 1 42 46H6A5 5 0 0 1 1 41V34A5 5 0 0 1 6 29ZM14 33.5A2 2 0 0 0 14 37.5H34A2 2 0 0 0 34 33.5Z" />
    </group>
</vector>
