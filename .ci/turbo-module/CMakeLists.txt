# Stands in for the Android app's CMake project, so that the module's android/CMakeLists.txt runs without the NDK.
# React Native's libraries are reduced to their headers: the binding is compiled but not linked.
cmake_minimum_required(VERSION 3.18)
project(turbo_module_check CXX)

get_filename_component(repository_directory ../.. ABSOLUTE)
set(react_common_directory "${repository_directory}/node_modules/react-native/ReactCommon")
include("${react_common_directory}/cmake-utils/react-native-flags.cmake")
set(CMAKE_VERBOSE_MAKEFILE OFF)

add_library(jsi INTERFACE)
target_include_directories(jsi SYSTEM INTERFACE "${react_common_directory}/jsi")

add_library(reactnative INTERFACE)
target_include_directories(reactnative SYSTEM INTERFACE
  "${react_common_directory}"
  "${react_common_directory}/callinvoker"
  "${react_common_directory}/react/bridging"
  "${react_common_directory}/react/debug"
  "${react_common_directory}/react/nativemodule/core"
  "${react_common_directory}/react/timing"
  "${react_common_directory}/reactperflogger"
  "${FOLLY_INCLUDE_DIRECTORY}")
target_compile_definitions(reactnative INTERFACE GLOG_USE_GLOG_EXPORT FOLLY_CFG_NO_COROUTINES=1)

add_library(react_codegen_HdrEngineSpec INTERFACE)
target_include_directories(react_codegen_HdrEngineSpec INTERFACE
  "${CODEGEN_DIRECTORY}/jni/react/renderer/components/HdrEngineSpec")

add_subdirectory("${repository_directory}/modules/hdr-engine/android" android)
