/// <reference types="expo/types/metro-require" />
